export interface SharedFile {
  name: string;
  mimeType: string;
  data: string | Uint8Array;
}

/** A table for a spreadsheet: a header, then rows of the same length. */
export type Rows = (string | number | null)[][];

/** What a report needs to put ids and amounts into words. */
export interface Voice {
  nameOf: (playerId: string) => string;
  currency: string;
}
