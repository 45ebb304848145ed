import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Payment } from '../domain/records/ledger';
import { appI18n } from './i18n';
import type { Voice } from './voice';

type NameOf = Voice['nameOf'];
type Parties = Pick<Payment, 'fromId' | 'toId'>;
type Directions = Record<'in' | 'out' | 'direct', MessageDescriptor>;

/** The cash box has sentences of its own, since a language may bend its name or the verb. */
function byDirection(
  { fromId, toId }: Parties,
  nameOf: NameOf,
  wordsFor: (payer: string, payee: string) => Directions,
): MessageDescriptor {
  const words = wordsFor(fromId ? nameOf(fromId) : '', toId ? nameOf(toId) : '');
  if (fromId === null) return words.out;
  return toId === null ? words.in : words.direct;
}

/** One side of a payment, standing alone. A null party is the cash box. */
export const partyTitle = (playerId: string | null, nameOf: NameOf, i18n = appI18n): string =>
  playerId === null ? i18n._(msg`Cash box`) : nameOf(playerId);

/** "Ravi pays the cash box". */
export const whoPaysWhom = (parties: Parties, nameOf: NameOf): string =>
  appI18n._(
    byDirection(parties, nameOf, (payer, payee) => ({
      in: msg`${payer} pays the cash box`,
      out: msg`Cash box pays ${payee}`,
      direct: msg`${payer} pays ${payee}`,
    })),
  );

/** "Ravi pays the cash box ₹40". */
export const transferText = (parties: Parties, amount: string, nameOf: NameOf, i18n = appI18n) =>
  i18n._(
    byDirection(parties, nameOf, (payer, payee) => ({
      in: msg`${payer} pays the cash box ${amount}`,
      out: msg`Cash box pays ${payee} ${amount}`,
      direct: msg`${payer} pays ${payee} ${amount}`,
    })),
  );

/** "₹40 from Ravi to the cash box". */
export const paymentText = (parties: Parties, amount: string, nameOf: NameOf, i18n = appI18n) =>
  i18n._(
    byDirection(parties, nameOf, (payer, payee) => ({
      in: msg`${amount} from ${payer} to the cash box`,
      out: msg`${amount} from the cash box to ${payee}`,
      direct: msg`${amount} from ${payer} to ${payee}`,
    })),
  );
