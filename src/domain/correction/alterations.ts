import type { GameLog } from '../game/log';
import type { Outcome } from '../game/pay/payout';
import type { Alteration } from '../records/correction';
import type { AnyGame } from '../records/game';
import type { Rules } from '../records/rules';

/** Past this many, a correction says only that its rounds changed. */
const SCORES_LISTED = 12;

const STAKE: string[] = ['buyIn', 'pointValue', 'welfareMode', 'welfareValue'];

export const differ = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

const keysThatDiffer = <T extends object>(a: T, b: T) =>
  (Object.keys({ ...a, ...b }) as (keyof T & string)[]).filter((key) => a[key] !== b[key]);

const present = (...alterations: (Alteration | false)[]) =>
  alterations.filter((one) => one !== false);

/** What can change in a game of either kind. */
export const alterationsOfGame = (was: AnyGame, is: AnyGame): Alteration[] =>
  present(
    was.voided !== is.voided && { what: is.voided ? 'voided' : 'restored' },
    was.name !== is.name && { what: 'name', from: was.name, to: is.name },
    was.day !== is.day && { what: 'day', from: was.day, to: is.day },
    was.type !== is.type && { what: 'type' },
    was.alreadyPaid !== is.alreadyPaid && { what: is.alreadyPaid ? 'paid' : 'unpaid' },
  );

function alterationsOfRounds(was: GameLog['rounds'], is: GameLog['rounds']): Alteration[] {
  const scores = was.slice(0, is.length).flatMap((round, roundIndex) => {
    const { scores: after } = is[roundIndex]!;
    return keysThatDiffer(round.scores, after).map((playerId): Alteration => {
      const [from = null, to = null] = [round.scores[playerId], after[playerId]];
      return { what: 'score', roundIndex, playerId, from, to };
    });
  });
  if (scores.length > SCORES_LISTED) return [{ what: 'rounds' }];
  const isAnyKindChanged = () =>
    was.some(({ kinds }, index) => keysThatDiffer(kinds, is[index]!.kinds).length > 0);
  const hasMore = was.length !== is.length || (scores.length === 0 && isAnyKindChanged());
  return present(...scores, hasMore && { what: 'rounds' });
}

/** `was` has the players whom `is` has in its seats. */
export function alterationsOfPlay(was: GameLog, is: GameLog): Alteration[] {
  const seating = ({ game }: GameLog) => [game.playerIds, game.firstDealerId];
  const moves = ({ seatEvents }: GameLog) =>
    seatEvents.map(({ kind, playerId, roundIndex }) => [kind, playerId, roundIndex]);
  const rules = keysThatDiffer<Rules>(was.game.rules, is.game.rules);
  return present(
    differ(seating(was), seating(is)) && { what: 'players' },
    rules.some((rule) => STAKE.includes(rule)) && { what: 'stake' },
    rules.some((rule) => !STAKE.includes(rule)) && { what: 'rules' },
    ...alterationsOfRounds(was.rounds, is.rounds),
    differ(moves(was), moves(is)) && { what: 'seatEvents' },
  );
}

export function alterationsOfNets(was: Outcome, is: Outcome): Alteration[] {
  const players = ({ lines }: Outcome) => lines.map(({ playerId }) => playerId);
  const nets = ({ lines, welfareAmount }: Outcome) => [lines.map(({ net }) => net), welfareAmount];
  return present(
    differ(players(was), players(is)) && { what: 'players' },
    differ(nets(was), nets(is)) && { what: 'nets' },
  );
}
