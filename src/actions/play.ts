import type { Db } from '../db/database';
import { readGameLog } from '../db/queries/games';
import { readOtherGroupRules } from '../db/queries/groupGames';
import { findRecord } from '../db/read';
import * as correction from '../domain/game/correction';
import * as dealer from '../domain/game/dealer';
import * as lifecycle from '../domain/game/lifecycle';
import type { GameLog } from '../domain/game/log';
import { logChanges } from '../domain/game/logChanges';
import * as play from '../domain/game/play';
import { isCopy, isUnfinished } from '../domain/game/revise';
import { sameRules } from '../domain/game/rules';
import { atLargeTable } from '../domain/game/seating';
import { put, remove, update, type Change } from '../domain/records/changes';
import { accept, refuse, type Result } from '../domain/result';
import { ALREADY_DONE, NOT_FOUND, transact, type Action } from './context';
import { checkCanPlay } from './players';

interface OfGame {
  gameId: string;
}

/** Gives the game as it now stands, so that the screen can tell whether it has ended. */
type GameAction<Input = unknown> = Action<Input & OfGame, GameLog>;

type Move<Input> = (log: GameLog, input: Input, now: number) => Result<GameLog>;
type Alongside = (db: Db, before: GameLog, after: GameLog) => Promise<Result<Change[]>>;

/** A discarded game is kept for its rounds, unless it has none or they are a correction's copy. */
const leavesNoTrace = ({ game, rounds }: GameLog) =>
  game.state === 'abandoned' && (rounds.length === 0 || isCopy(game));

/** Makes an action of one of the rules' moves. `alongside` may add to its batch, or refuse it. */
const gameAction =
  <Input>(move: Move<Input>, ...alongside: Alongside[]): GameAction<Input> =>
  ({ db, now }, input) =>
    db.write(async (commit) => {
      const before = await readGameLog(db, input.gameId);
      if (!before) return NOT_FOUND;
      const after = move(before, input, now());
      if (!after.ok || after.value === before) return after;
      const changes = logChanges(before, leavesNoTrace(after.value) ? null : after.value);
      for (const decide of alongside) {
        const more = await decide(db, before, after.value);
        if (!more.ok) return more;
        changes.push(...more.value);
      }
      await commit(changes);
      return after;
    });

export const draftRemoval = async (db: Db, gameId: string): Promise<Change[]> =>
  (await findRecord(db, 'drafts', gameId)) ? [remove('drafts', gameId)] : [];

/** Removes a stored game with its play and its draft. */
export async function gameRemoval(db: Db, gameId: string): Promise<Change[]> {
  const log = await readGameLog(db, gameId);
  return log
    ? [...logChanges(log, null), ...(await draftRemoval(db, gameId))]
    : [remove('games', gameId)];
}

const dropDraft: Alongside = async (db, { game }) => accept(await draftRemoval(db, game.id));

const dropDraftIfFinished: Alongside = async (db, before, after) =>
  isUnfinished(after.game) ? accept([]) : dropDraft(db, before, after);

/** A draft is of the next round, so it cannot stay when another round becomes the next. */
const dropDraftIfRewound: Alongside = async (db, before, after) =>
  after.rounds.length < before.rounds.length ? dropDraft(db, before, after) : accept([]);

const checkNewcomers: Alongside = async (db, before, after) => {
  const newcomers = after.game.playerIds.filter((id) => !before.game.playerIds.includes(id));
  const refusal = newcomers.length > 0 ? await checkCanPlay(db, newcomers) : null;
  return refusal ? refuse(refusal) : accept([]);
};

/**
 * A group that took its rules from this game takes the new ones too. If the game leaves no trace or
 * becomes another kind of pool, the group goes back to what it played by before.
 */
const changeGroupRules: Alongside = async (db, { game: was }, after) => {
  const isGone = leavesNoTrace(after);
  const { type, rules: newRules, groupId } = after.game;
  if (groupId === null || (!isGone && type === was.type && sameRules(was.rules, newRules))) {
    return accept([]);
  }
  const group = await findRecord(db, 'groups', groupId);
  if (!group || !sameRules(was.rules, group.rules[was.type])) return accept([]);

  const rules = { ...group.rules, [type]: newRules };
  if (isGone || type !== was.type) {
    const former = await readOtherGroupRules(db, was);
    if (former) rules[was.type] = former;
    else delete rules[was.type];
  }
  return accept([update('groups', { ...group, rules })]);
};

export const addRound = gameAction(play.addRound, dropDraft);
export const correctRound = gameAction(correction.correctRound, dropDraftIfRewound);
/** A re-entry, a join or a leave. `largeTable` makes room for a seventh in the same commit. */
export const addSeatEvent = gameAction<play.NewSeatEvent & { largeTable?: boolean }>(
  (log, event, now) => {
    const grows = event.largeTable && !log.game.rules.largeTable;
    return play.addSeatEvent(grows ? { ...log, game: atLargeTable(log.game) } : log, event, now);
  },
  checkNewcomers,
);
export const undo = gameAction(play.undo, dropDraftIfRewound);
export const arrangeTable = gameAction(dealer.arrangeSeats, checkNewcomers);
export const chooseDealer = gameAction(dealer.chooseDealer);
export const changeRules = gameAction(correction.changeRules, changeGroupRules, dropDraftIfRewound);
export const relabelGame = gameAction(lifecycle.relabelGame);
export const endGame = gameAction(
  (log, _, now) => lifecycle.endGame(log, now),
  changeGroupRules,
  dropDraftIfFinished,
);
export const reopenGame = gameAction((log, _, now) => lifecycle.reopenGame(log, now));
export const discardGame = gameAction(
  (log, _, now) => lifecycle.discardGame(log, now),
  changeGroupRules,
  dropDraft,
);

/** Keeps the Add Round form. A form with nothing in it leaves no draft. */
export const saveDraft: Action<play.NewRound & OfGame> = (context, { gameId, roundId, entries }) =>
  transact(context, async () => {
    const { db } = context;
    const log = await readGameLog(db, gameId);
    // A draft that arrives after its round was saved must not come back as the next round.
    if (log?.game.state !== 'active' || log.rounds.some(({ id }) => id === roundId)) {
      return ALREADY_DONE;
    }
    if (Object.keys(entries).length === 0) return accept(await draftRemoval(db, gameId));
    const stored = await findRecord(db, 'drafts', gameId);
    return accept([put('drafts', { id: gameId, roundId, entries }, stored)]);
  });
