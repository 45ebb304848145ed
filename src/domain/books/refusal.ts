export type BookRefusal =
  | { code: 'tooManyBooks' | 'lastBook' }
  | { code: 'bookNameTaken'; name: string }
  | { code: 'onePlayerThere'; playerIds: string[] };
