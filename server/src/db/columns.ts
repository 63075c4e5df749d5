import { customType } from 'drizzle-orm/mysql-core';

/** Compared byte by byte. The default collation treats はは and パパ, or a and A, as equal. */
export const binaryVarchar = customType<{
  data: string;
  config: { length: number };
  configRequired: true;
}>({
  dataType: ({ length }) => `varchar(${length}) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin`,
});

/**
 * JSON stored as text, typed with `jsonText().$type<T>()`. The driver parses a native JSON column
 * on MySQL but not on MariaDB.
 */
export const jsonText = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'mediumtext',
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (text): unknown => JSON.parse(text),
});
