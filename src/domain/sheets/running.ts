import { paise } from '../money/paise';
import type { Captions } from './captions';
import { agreeWith, type Desk } from './desk';
import type { Night } from './night';

const SAYS_RUNNING = /\b(running|cumulative)\b/i;
const MAY_BE_RUNNING = /\b(balances?|totals?|standings)\b/i;
/** Nets change from night to night by about their own size or more. Totals change by far less. */
const SMOOTH = 0.7;
const NIGHTS_TO_TELL = 6;
/** Over fewer nights, totals can swing as widely as nets do. */
const NIGHTS_TO_TRUST = 10;

function lookOver(nights: readonly Night[]) {
  const last = new Map<number, number>();
  const sums = new Map<number, number>();
  let [change, size, hasGaps, standsStill, returnsToZero] = [0, 0, false, false, false];
  for (const { nets } of nights) {
    const isRepeat = nets.every(({ person, net }) => last.get(person) === net);
    for (const { person, net } of nets) {
      if (last.has(person) && !isRepeat) {
        change += Math.abs(net - last.get(person)!);
        size += Math.abs(net);
      }
      standsStill ||= !isRepeat && net === (last.get(person) ?? 0);
      returnsToZero ||= net === 0 && !!last.get(person);
      last.set(person, net);
      sums.set(person, (sums.get(person) ?? 0) + net);
    }
    hasGaps ||= nets.length < last.size;
  }
  // Someone who stays away keeps their total, where a net would be blank or 0.
  const carriesOver = standsStill && !returnsToZero && !hasGaps;
  return { last, sums, hasGaps, carriesOver, roughness: change > 0 ? change / size : Infinity };
}

/** Running totals add up to nothing on every night, just as nets do, so other signs must tell. */
function guessRunning({ stated }: Desk, nights: readonly Night[], { text, saysNets }: Captions) {
  const { last, sums, hasGaps, carriesOver, roughness } = lookOver(nights);
  const areStated = (figures: Map<number, number>) =>
    stated.size > 0 &&
    [...stated].every(([person, totals]) => agreeWith(totals, figures.get(person) ?? 0));
  if (nights.length < 2 || areStated(sums))
    return { value: false, inDoubt: roughness < SMOOTH && !hasGaps };
  if (areStated(last)) return { value: true, inDoubt: true };

  const isSaid = SAYS_RUNNING.test(text);
  const isUnproven =
    !saysNets &&
    stated.size === 0 &&
    (nights.length < NIGHTS_TO_TRUST || MAY_BE_RUNNING.test(text));
  const isSmooth = roughness < SMOOTH && (!hasGaps || nights.length >= NIGHTS_TO_TELL);
  // The fewer the nights, the rougher their totals can happen to be.
  const byChance = 4.5 / Math.sqrt(nights.length);
  const doubtful = Math.max(SMOOTH, carriesOver ? 2 * byChance : Math.min(1.2, byChance));
  return {
    value: isSmooth || (isSaid && !hasGaps),
    inDoubt: isSaid || isUnproven || roughness < doubtful,
  };
}

/** The nights from the earliest, each with its own nets even where the sheet keeps running totals. */
export function withOwnNets(desk: Desk, listed: readonly Night[], captions: Captions): Night[] {
  const days = listed.flatMap(({ day }) => day ?? []);
  const forward = days[0]! > days.at(-1)! ? [...listed].reverse() : listed;
  // One without a day, such as "Brought forward", keeps its place after the one before.
  let latest = '';
  const nights = forward
    .map((night) => ({ night, day: (latest = night.day ?? latest) }))
    .sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day))
    .map(({ night }) => night);
  const guess = guessRunning(desk, nights, captions);
  if (!desk.decide('running', { ...guess, options: [false, true] })) return nights;

  const last = new Map<number, number>();
  return nights.map((night) => ({
    ...night,
    nets: night.nets.flatMap(({ person, net: total }) => {
      const net = paise(total - (last.get(person) ?? 0));
      last.set(person, total);
      return net === 0 ? [] : { person, net };
    }),
  }));
}
