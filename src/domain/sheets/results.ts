import { negate } from '../money/paise';
import { isUsableDay } from './calendar';
import type { Captions } from './captions';
import type { Desk } from './desk';
import type { Draft } from './identity';
import { addTo, FUND, type Night, type Sums } from './night';
import { sumOf, type Layout } from './reading';
import { withOwnNets } from './running';

const OWING = /\b(owe[sd]?|owing|dues?|to pay|payable)\b/i;
const SETTLING = /\b(settle(d|ment)?|paid|payments?)\b/i;

/** A title such as "Minus owes" may mean either way, so it only raises the question. */
const decideSign = (desk: Desk, { headings, text }: Captions) =>
  desk.decide('plusIsLoss', {
    value: headings.every((heading) => OWING.test(heading)),
    options: [false, true],
    inDoubt: OWING.test(text),
  });

/** Lines that speak of paying and cancel all since the last such. A real night may say "Paid" too. */
function paymentsAmong(nights: readonly Night[]): Set<Night> {
  const open: Sums = new Map();
  const payments = new Set<Night>();
  for (const night of nights) {
    addTo(open, night);
    if (!SETTLING.test(night.remarks)) continue;
    if (sumOf(night.nets) === 0 && [...open.values()].every((sum) => sum === 0))
      payments.add(night);
    open.clear();
  }
  return payments;
}

/** Turns the nights of a group's own sheet into results. */
export function resultsOf(
  desk: Desk,
  listed: readonly Night[],
  layout: Layout,
  captions: Captions,
): Draft[] {
  const nights = withOwnNets(desk, listed, captions);
  const isTurned = decideSign(desk, captions);
  const payments = paymentsAmong(nights);
  // A sheet that never leaves a blank writes 0 for those who stayed away.
  const zeroIsAbsent =
    layout !== 'playerAndNight' && nights.every(({ nets }) => nets.length >= desk.names.length);

  return nights.flatMap((night): Draft[] => {
    const { place, date, day, label, title, nets: all, isSpoilt } = night;
    const written = all.filter(
      ({ person, net }) => person !== FUND && (net !== 0 || !zeroIsAbsent),
    );
    if (isSpoilt || written.every(({ net }) => net === 0)) return [];
    if (!isUsableDay(desk, day, date, place)) return [];
    const nets = isTurned
      ? written.map(({ person, net }) => ({ person, net: negate(net) }))
      : written;
    const kitty = Math.abs(sumOf(all.filter(({ person }) => person === FUND)));
    const hasWelfare = kitty > 0 && sumOf(nets) === -kitty;
    const kind = payments.has(night) ? 'payment' : 'result';
    return [{ kind, place, day, label, title, nets, hasWelfare }];
  });
}
