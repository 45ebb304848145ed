export interface SharedFile {
  name: string;
  mimeType: string;
  data: string | Uint8Array;
}

/**
 * What became of a file that was handed to the system. With `unknown` only the user can tell, and
 * with `needsTap` the browser refused because the last tap was too long ago.
 */
export type Delivery = 'saved' | 'declined' | 'unknown' | 'needsTap';
