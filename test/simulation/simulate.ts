import { MONEY_STEPS } from './steps/money';
import { PEOPLE_STEPS, savePlayer } from './steps/people';
import { PLAY_STEPS } from './steps/play';
import { SETTLED_STEPS } from './steps/settled';
import { SHEET_STEPS } from './steps/sheets';
import { World } from './world';

const FIRST_PLAYERS = 8;
const STEPS_BETWEEN_AUDITS = 400;

const STEPS = [
  ...PEOPLE_STEPS,
  ...PLAY_STEPS,
  ...SETTLED_STEPS,
  ...MONEY_STEPS,
  ...SHEET_STEPS,
].flatMap(([step, weight]) => Array(weight).fill(step));

/** Runs at least this many real actions beside the model. The seed replays it. */
export async function simulate(seed, actions, tally) {
  const world = new World(seed, tally);
  const { roll, model } = world;
  await world.open();
  try {
    for (let step = 1; world.actionsRun < actions; step += 1) {
      const before = world.actionsRun;
      world.tick();
      await (model.players.size < FIRST_PLAYERS ? savePlayer : roll.pick(STEPS))(world);
      if (world.actionsRun > before) await world.compare();
      if (roll.chance(1)) await world.changeZone();
      if (step % STEPS_BETWEEN_AUDITS === 0) await world.auditAndRestore();
    }
    return { book: await world.auditAndRestore(), actionsRun: world.actionsRun };
  } catch (error) {
    const replay = `npm run soak -- --seed ${seed} --actions ${actions}`;
    throw new Error(
      `Seed ${seed} fails at action ${world.actionsRun}: ${error.message}\nLatest action: ${world.latest}\nReplay it with: ${replay}`,
      { cause: error },
    );
  } finally {
    await world.close();
  }
}
