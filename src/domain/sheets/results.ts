import { negate } from '../money/paise';
import { isUsableDay } from './calendar';
import type { Desk } from './desk';
import type { Draft } from './identity';
import { FUND, type Night } from './night';
import { sumOf, type Layout } from './reading';
import { withOwnNets } from './running';

/** Turns the nights of a group's own sheet into results. */
export function resultsOf(desk: Desk, listed: readonly Night[], layout: Layout): Draft[] {
  const nights = withOwnNets(desk, listed);
  const isTurned = desk.decide('plusIsLoss', {
    value: false,
    options: [false, true],
    inDoubt: false,
  });
  // A sheet that never leaves a blank writes 0 for those who stayed away.
  const zeroIsAbsent =
    layout !== 'playerAndNight' && nights.every(({ nets }) => nets.length >= desk.names.length);

  return nights.flatMap(({ place, date, day, label, title, nets: all, isSpoilt }): Draft[] => {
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
    return [{ kind: 'result', place, day, label, title, nets, hasWelfare }];
  });
}
