/** Who published a record. */
export interface Publisher {
  /** `null` for the CLI, which needs database access instead of a token. */
  tokenId: number | null;
  name: string;
}

export const CLI_PUBLISHER: Publisher = { tokenId: null, name: '(cli)' };
