import type { Payment } from '../domain/records/ledger';

type NameOf = (playerId: string) => string;

/** One side of a payment, as it is named within a sentence. A null party is the cash box. */
export const partyName = (playerId: string | null, nameOf: NameOf): string =>
  playerId === null ? 'the cash box' : nameOf(playerId);

/** The same, where it stands alone or begins a sentence. */
export const partyTitle = (playerId: string | null, nameOf: NameOf): string =>
  playerId === null ? 'Cash box' : nameOf(playerId);

/** "Ravi pays the cash box". */
export const whoPaysWhom = ({ fromId, toId }: Pick<Payment, 'fromId' | 'toId'>, nameOf: NameOf) =>
  `${partyTitle(fromId, nameOf)} pays ${partyName(toId, nameOf)}`;
