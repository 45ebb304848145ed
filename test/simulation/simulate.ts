import assert from 'node:assert/strict';

import { savePlayer } from '../../src/actions/players';
import { readBooks, replaceBooks } from '../../src/db/bulk';
import { readAccounts } from '../../src/db/queries/ledger';
import { readFund } from '../../src/db/queries/welfare';
import { audit } from '../../src/domain/audit/audit';
import { readBackup } from '../../src/domain/backup/read';
import { writeBackup } from '../../src/domain/backup/write';
import { cashInHand } from '../../src/domain/ledger/account';
import { dice } from '../../src/domain/sample/dice';
import { driverOf, failNextCommit, openTestDatabase } from '../database';
import { valueOf } from '../play';
import { Model } from './model';
import { PLAYERS, STEPS } from './steps';

const quiet = () => undefined;

async function compare(db, model) {
  const [accounts, fund] = [await readAccounts(db), await readFund(db)];
  const balanceOf = (id) => accounts.find(({ playerId }) => playerId === id)?.balance ?? 0;
  assert.equal(PLAYERS.map(balanceOf).join(), PLAYERS.map(model.balance).join(), 'balances');
  assert.equal(`${fund} ${cashInHand(fund, accounts)}`, `${model.fund()} ${model.cash()}`);
  assert(fund >= 0, 'the fund is negative');
}

async function disturb(context, roll) {
  const { db } = context;
  const books = await readBooks(db);
  assert.equal(audit(books), null);
  if (roll.chance(50)) {
    const file = valueOf(await writeBackup({ createdAt: 1, books }, quiet));
    await replaceBooks(db, valueOf(await readBackup(file, quiet)).books);
  } else {
    context.db = await openTestDatabase(driverOf(db).sqlite.serialize());
    await db.close();
  }
}

/** Runs real actions beside the model. The seed replays it exactly. */
export async function simulate(seed, steps) {
  const roll = dice(seed);
  // The clock jumps both ways, so nothing may depend on its order.
  const now = () => 1e12 + roll.between(-1e9, 1e9);
  const context = { db: await openTestDatabase(), now, newId: roll.id };

  async function act(action, input, isAllowed) {
    if (roll.chance(5)) {
      failNextCommit(context.db);
      await action(context, input).catch((error) => assert.equal(error.kind, 'full'));
      driverOf(context.db).nextCommitFailure = undefined;
    }
    const taps = roll.chance(10) ? [1, 2] : [1];
    for (const result of await Promise.all(taps.map(() => action(context, input)))) {
      assert.equal(result.ok, isAllowed, JSON.stringify({ input, refusal: result.refusal }));
    }
    return isAllowed;
  }

  const world = { roll, act, model: new Model(), game: null };
  for (const id of PLAYERS) await act(savePlayer, { id, name: id }, true);
  for (let step = 1; step <= steps; step += 1) {
    try {
      await roll.pick(STEPS)(world);
      if (step % 100 === 0) await disturb(context, roll);
      await compare(context.db, world.model);
    } catch (error) {
      throw new Error(`Seed ${seed} fails at step ${step}: ${error.message}`, { cause: error });
    }
  }
  await context.db.close();
  return world.model;
}
