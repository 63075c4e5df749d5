/** The keys of the English `Source`, without the singular forms that Japanese does not have. */
export type JapaneseTranslation<Source> = {
  [Key in keyof Source as Exclude<Key, `${string}_one`>]: Source[Key] extends string
    ? string
    : JapaneseTranslation<Source[Key]>;
};
