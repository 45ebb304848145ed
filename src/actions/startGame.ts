import { nextGameSeq, readGameLog } from '../db/queries/games';
import { findRecord } from '../db/read';
import { newGame, rematchSetup, type GameSetup } from '../domain/game/lifecycle';
import { create, update, written, type Change } from '../domain/records/changes';
import { accept, refuse, type Result } from '../domain/result';
import { ALREADY_DONE, NOT_FOUND, transact, type Action, type Context } from './context';
import { checkCanPlay } from './players';

async function start({ db, now }: Context, setup: GameSetup): Promise<Result<Change[]>> {
  if (await findRecord(db, 'games', setup.id)) return ALREADY_DONE;
  const game = newGame(setup, now(), await nextGameSeq(db));
  if (!game.ok) return game;
  const refusal = await checkCanPlay(db, setup.playerIds);
  return refusal ? refuse(refusal) : accept([create('games', game.value)]);
}

/** What New Game will be prefilled from next time. */
async function remember({ db }: Context, { type, rules, groupId }: GameSetup): Promise<Change[]> {
  const group = groupId === null ? undefined : await findRecord(db, 'groups', groupId);
  const changes = group
    ? [update('groups', { ...group, rules: { ...group.rules, [type]: rules } })]
    : [];
  const settings = await findRecord(db, 'settings', 'settings');
  // A game on a group's own rules never saw the new defaults, so they still wait for the next one.
  if (!settings?.changedPenalties.includes(type) || group?.rules[type]) return changes;
  const changedPenalties = settings.changedPenalties.filter((other) => other !== type);
  return [...changes, update('settings', { ...settings, changedPenalties })];
}

export const startGame: Action<GameSetup> = (context, setup) =>
  transact(context, async () => {
    const started = await start(context, setup);
    // A game entered after its day is not the last game.
    if (!started.ok || written(started.value, 'games').every((game) => game.backdated))
      return started;
    return accept([...started.value, ...(await remember(context, setup))]);
  });

export const startRematch: Action<{ gameId: string; rematchId: string }> = (context, input) =>
  transact(context, async () => {
    const log = await readGameLog(context.db, input.gameId);
    return log ? start(context, rematchSetup(log, input.rematchId)) : NOT_FOUND;
  });
