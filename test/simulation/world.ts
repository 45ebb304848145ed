import assert from 'node:assert/strict';
import { runInThisContext } from 'node:vm';

import { preview } from '../../src/actions/preview';
import { readBook, replaceBook } from '../../src/db/bulk';
import { readGameLog } from '../../src/db/queries/games';
import { findWhere, selectRows } from '../../src/db/read';
import { eventsOf, idOf } from '../../src/domain/game/log';
import { emptyBook } from '../../src/domain/records/collections';
import { dice } from '../../src/domain/sample/dice';
import { readBackup, writeBackup } from '../backups';
import { driverOf, failNextCommit, openTestDatabase } from '../database';
import { valueOf } from '../play';
import { ACTIONS, PLAY_ACTIONS } from './actions';
import {
  compareBook,
  compareDay,
  compareGame,
  compareMoney,
  comparePreview,
  compareStatements,
} from './compare';
import { dayAt } from './model/days';
import { Model } from './model/ledger';
import { changePast } from './model/past';

/** These remove a game that has no rounds, so that their repeat finds none. */
const DISCARDING = ['discardGame', 'endGame'];

/** Both ends of the date line, half and quarter hours, and a summer time that skips midnight. */
const ZONES = [
  ...['Asia/Kolkata', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'],
  ...['America/New_York', 'America/Havana'],
];
/** Summer time begins in those last two on this day. */
const MIDDLE_OF_TIME = Date.UTC(2027, 2, 14);
const [MINUTE, DAY] = [60_000, 86_400_000];

/** Jest gives tests a copy of `process.env`, and only the real one moves the time zone. */
const environment = runInThisContext('process.env');

const quiet = () => undefined;

/** The app and the model side by side, and all that can befall the app. Steps are given one. */
export class World {
  model = new Model();
  time = MIDDLE_OF_TIME;
  actionsRun = 0;
  latest = '';
  touchedGames = new Set();
  /** Whatever play did to the money would still show at the next comparison. */
  touchedMoney = false;
  /** The last action's preview, and where the model stood before it. */
  foreseen;
  commits = 0;
  ownZone = environment.TZ;

  constructor(seed, tally) {
    this.roll = dice(seed);
    // The app has dice of its own, so that a fault in it cannot change the steps that follow.
    this.context = { now: () => this.time, newId: dice(~seed).id };
    this.tally = tally;
    this.note = tally.note;
  }

  async open(file) {
    this.context.db = await openTestDatabase(file);
    const driver = driverOf(this.context.db);
    const { exec } = driver;
    driver.exec = (script) => {
      if (script.endsWith('commit')) this.commits += 1;
      return exec(script);
    };
  }

  async close() {
    if (this.ownZone === undefined) delete environment.TZ;
    else environment.TZ = this.ownZone;
    await this.context.db.close();
  }

  /** The file as it is, with no warning to the app. */
  async restart() {
    const { db } = this.context;
    await this.open(driverOf(db).sqlite.serialize());
    await db.close();
    this.note('restart');
  }

  /** Whether `work` reached its commit, which then failed. */
  async onFullDisk(work) {
    const { db } = this.context;
    failNextCommit(db);
    const failure = await work().then(quiet, (error) => error);
    const isReached = driverOf(db).nextCommitFailure === undefined;
    driverOf(db).nextCommitFailure = undefined;
    assert.equal(failure?.kind ?? failure, isReached ? 'full' : undefined, 'a failed commit');
    if (isReached) this.note('failedCommit');
    return isReached;
  }

  /** Checks the app's answer against `isAllowed`. Gives that answer if the action was done. */
  act = async (name, input, isAllowed, checkRefusal = quiet) => {
    const { roll, context, tally } = this;
    const submit = () => ACTIONS[name](context, input);
    this.actionsRun += 1;
    this.latest = `${name} ${JSON.stringify(input)}`;
    for (const id of [input.gameId, input.copyId]) if (id) this.touchedGames.add(id);
    if (roll.chance(5) && (await this.onFullDisk(submit)) && roll.chance(50)) {
      assert(isAllowed, 'it tried to commit what the model refuses');
      return tally.count(name, 'givenUp');
    }

    if (isAllowed && ACTIONS[name].decide && roll.chance(25)) {
      this.foreseen = [
        valueOf(await preview(context, ACTIONS[name], input)),
        this.model.standing(),
      ];
      this.note('preview');
    }
    const [commitsBefore, taps] = [this.commits, roll.chance(10) ? [submit, submit] : [submit]];
    const answers = await Promise.all(taps.map((tap) => tap()));
    assert(this.commits - commitsBefore <= taps.length, 'it took more than one commit');
    if (taps.length > 1) this.note('doubleSubmit');
    if (roll.between(1, 200) === 1) {
      // As when the app dies before it can say that it saved, and the form is sent again.
      await this.restart();
      answers.push(await submit());
    }
    for (const [tap, { ok, refusal }] of answers.entries()) {
      if (tap > 0 && DISCARDING.includes(name) && refusal?.code === 'notFound') continue;
      assert.equal(ok, isAllowed, ok ? 'it was accepted' : `refused: ${JSON.stringify(refusal)}`);
    }
    assert(isAllowed || this.commits === commitsBefore, 'it was refused, and yet committed');
    this.touchedMoney ||= isAllowed && !(name in PLAY_ACTIONS);
    if (!isAllowed) checkRefusal(answers[0].refusal);
    tally.count(name, isAllowed ? 'accepted' : 'refused');
    return isAllowed ? answers[0] : undefined;
  };

  // The app makes up the ids of these, and later steps need them.

  paymentOf = async (gameId, playerId) => {
    const paidNow = await findWhere(this.context.db, 'payments', { gameId });
    return paidNow.find(({ fromId, toId }) => (fromId ?? toId) === playerId).id;
  };

  latestCorrectionOf = async (gameId) => {
    const corrections = await findWhere(this.context.db, 'corrections', { gameId });
    return corrections.find(({ order }) => order === corrections.length - 1)?.id;
  };

  /** Makes a change in the model, with its reversals. The rules give those no order among players. */
  changePast = async (facts, change) => {
    const { model, context } = this;
    const reversals = changePast(model, facts, change);
    if (reversals.length === 0) return;
    const sql = `select id, reversesId from adjustments where kind = 'reversal' order by rowid`;
    const stored = (await selectRows(context.db, sql)).filter(({ id }) => !model.facts.has(id));
    assert.equal(stored.length, reversals.length, 'the number of write-offs reversed');
    for (const { id, reversesId } of stored) {
      const place = reversals.findIndex(({ reverses }) => reverses === reversesId);
      assert(place >= 0, `it reversed write-off ${reversesId}`);
      model.add(id, { ...reversals.splice(place, 1)[0], day: dayAt(this.time) });
      this.note('reversal');
    }
  };

  withStoredIds = async (gameId, moves) => {
    const ids = eventsOf(await readGameLog(this.context.db, gameId)).map(idOf);
    return moves.map((move, place) => ({ ...move, id: ids[place] }));
  };

  /** The clock also jumps both ways, so nothing may depend on its order. */
  tick() {
    const { roll } = this;
    if (roll.chance(98)) return void (this.time += roll.between(0, 5 * MINUTE));
    this.time = MIDDLE_OF_TIME + roll.between(-2 * DAY, 2 * DAY);
    this.note('clockChange');
  }

  async compare() {
    const { db } = this.context;
    if (this.touchedMoney) await compareMoney(db, this.model);
    this.touchedMoney = false;
    for (const gameId of this.touchedGames) await compareGame(db, this.model, gameId);
    this.touchedGames.clear();
    if (this.foreseen) comparePreview(...this.foreseen, this.model);
    this.foreseen = undefined;
  }

  async changeZone() {
    environment.TZ = this.roll.pick(ZONES);
    this.note('zoneChange');
    await compareDay(
      this.context.db,
      this.model,
      dayAt(this.time, -this.roll.between(0, 2)),
      this.time,
    );
  }

  async auditAndRestore() {
    const { db } = this.context;
    const book = await readBook(db);
    compareBook(book, this.model);
    await compareStatements(db, this.model);
    this.note('audit');
    if (this.roll.chance(50)) await this.roundTrip(book);
    return book;
  }

  async roundTrip(book) {
    const { db } = this.context;
    const file = valueOf(await writeBackup({ createdAt: this.time, book }, quiet));
    const restored = valueOf(await readBackup(file, quiet)).book;
    const deleteAll = () => replaceBook(db, emptyBook());
    await this.onFullDisk(deleteAll);
    await compareMoney(db, this.model);
    // Read first, so that the app has a game in memory to forget.
    const gameId = book.games.at(-1)?.id ?? 'none';
    await compareGame(db, this.model, gameId);
    await deleteAll();
    await compareGame(db, new Model(), gameId);
    await replaceBook(db, restored);
    await compareMoney(db, this.model);
    this.note('backupRoundTrip');
  }
}
