/** One side of a payment, as it is named within a sentence. A null party is the cash box. */
export const partyName = (playerId: string | null, nameOf: (id: string) => string): string =>
  playerId === null ? 'the cash box' : nameOf(playerId);
