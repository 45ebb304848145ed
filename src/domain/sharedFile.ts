export interface SharedFile {
  name: string;
  mimeType: string;
  data: string | Uint8Array;
}
