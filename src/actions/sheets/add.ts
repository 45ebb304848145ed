import { nextGameSeq } from '../../db/queries/games';
import { readPlayers } from '../../db/queries/people';
import { readHeld } from '../../db/queries/sheetImports';
import { addToBook } from '../../db/sheetImport';
import { partOf, type Progress } from '../../domain/backup/format';
import { nameKey } from '../../domain/input/text';
import { activePlayers, newPlayer } from '../../domain/people';
import { changedId, create, type Change } from '../../domain/records/changes';
import { accept, refuse, type Result } from '../../domain/result';
import type { Match } from '../../domain/sheets/matching';
import { planImport, type Plan, type Terms } from '../../domain/sheets/plan';
import type { Reading } from '../../domain/sheets/reading';
import { enterItem, type Entering } from '../../domain/sheets/records';
import { nextStamp, NOT_FOUND, type Context, type DeviceContext } from '../context';

export interface Importing extends Omit<Terms, 'playerIds'> {
  id: string;
  reading: Pick<Reading, 'people' | 'items'>;
  /** One for each of the reading's people. */
  matches: readonly Match[];
}

const ITEMS_A_BATCH = 50;

/** Paid-now payments and all the rest belong to one of these. */
const isOwner = (change: Change) =>
  change.collection === 'games' ||
  change.collection === 'expenses' ||
  (change.collection === 'payments' && change.op === 'create' && !change.record.gameId);

/** Only those who have a part in what is added. */
function peopleIn({ items }: Plan, { reading, matches }: Importing) {
  const taking = new Set<number>();
  for (const { nets } of items) for (const { person } of nets) taking.add(person);
  return [...taking].map((person) => ({
    ...matches[person]!,
    key: nameKey(reading.people[person]!.name),
  }));
}

function additionOf(
  plan: Plan,
  people: ReturnType<typeof peopleIn>,
  id: string,
  entering: Entering,
) {
  const { items, counts } = plan;
  const { now } = entering;
  const newcomers = new Map(people.filter(({ isNew }) => isNew).map((one) => [one.id, one.name]));
  const recordIds: string[] = [];
  return {
    async *batches(progress: Progress) {
      yield [...newcomers].map((named) => create('players', newPlayer(...named, now)));
      for (let from = 0; from < items.length; from += ITEMS_A_BATCH) {
        const batch = items
          .slice(from, from + ITEMS_A_BATCH)
          .flatMap((item) => enterItem(item, entering));
        for (const change of batch) if (isOwner(change)) recordIds.push(changedId(change));
        yield batch;
        await progress(from / items.length);
      }
    },
    last: () => [
      create('sheetImports', {
        id,
        at: now,
        firstDay: items[0]!.day,
        lastDay: items.at(-1)!.day,
        counts,
        people: people.map(({ key, id: playerId, isNew }) => ({ key, playerId, isNew })),
        recordIds,
      }),
    ],
  };
}

/** Adds, in one commit, whatever of a reading the book lacks. */
export async function addResults(
  context: Context,
  importing: Importing,
  progress: Progress,
): Promise<Result<void>> {
  const { db } = context;
  const { id, reading, matches } = importing;
  const terms = { ...importing, playerIds: matches.map((match) => match.id) };
  let outcome: Result<void> = accept(undefined);

  async function prepare() {
    const plan = planImport(reading.items, terms, await readHeld(db));
    const [players, stamp, firstSeq] = await Promise.all([
      readPlayers(db),
      nextStamp(context),
      nextGameSeq(db),
    ]);
    const people = peopleIn(plan, importing);
    const ids = new Set(players.map((player) => player.id));
    const names = new Set(activePlayers(players).map(({ name }) => nameKey(name)));
    if (people.some((one) => (one.isNew ? names.has(nameKey(one.name)) : !ids.has(one.id))))
      outcome = NOT_FOUND;
    if (!outcome.ok || plan.items.length === 0) return null;

    // Counted ids, since a phone is slow to give tens of thousands of random ones.
    let [serial, gameSeq] = [0, firstSeq];
    const counters = { newId: () => `${id}-${serial++}`, nextGameSeq: () => gameSeq++ };
    return additionOf(plan, people, id, { ...terms, ...stamp, ...counters });
  }
  await addToBook(db, prepare, progress);
  return outcome;
}

/** The same, into a book that has something to lose. */
export async function addAfterCopy(
  context: DeviceContext,
  importing: Importing,
  progress: Progress,
): Promise<Result<void>> {
  const { keepCopy } = await import('../backup/jobs');
  const kept = await keepCopy(context, 'import', partOf(progress, 0, 0.3));
  if (!kept.ok) return refuse({ code: 'noSafetyCopy' });
  return addResults(context, importing, partOf(progress, 0.3, 1));
}
