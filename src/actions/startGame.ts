import { nextGameSeq, readGameLog } from '../db/queries/games';
import { findRecord } from '../db/read';
import { newGame, rematchSetup, type GameSetup } from '../domain/game/lifecycle';
import { withDefaults } from '../domain/game/prefill';
import { create, put, update, written, type Change } from '../domain/records/changes';
import { DEFAULT_SETTINGS } from '../domain/records/settings';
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

async function asGroupRules({ db }: Context, { type, rules, groupId }: GameSetup) {
  const group = groupId === null ? undefined : await findRecord(db, 'groups', groupId);
  return group ? [update('groups', { ...group, rules: { ...group.rules, [type]: rules } })] : [];
}

async function asDefaults({ db }: Context, { type, rules }: GameSetup) {
  const stored = await findRecord(db, 'settings', DEFAULT_SETTINGS.id);
  return [put('settings', withDefaults(stored ?? DEFAULT_SETTINGS, type, rules), stored)];
}

/** With `makesDefault`, Settings takes the game's penalties and house rules in the same commit. */
export const startGame: Action<GameSetup & { makesDefault?: boolean }> = (context, setup) =>
  transact(context, async () => {
    const started = await start(context, setup);
    if (!started.ok) return started;
    const [game] = written(started.value, 'games');
    if (!game) return ALREADY_DONE;
    return accept([
      ...started.value,
      // A game entered after its day is not the group's last game.
      ...(game.backdated ? [] : await asGroupRules(context, setup)),
      ...(setup.makesDefault ? await asDefaults(context, setup) : []),
    ]);
  });

export const startRematch: Action<{ gameId: string; rematchId: string }> = (context, input) =>
  transact(context, async () => {
    const log = await readGameLog(context.db, input.gameId);
    return log ? start(context, rematchSetup(log, input.rematchId)) : NOT_FOUND;
  });
