import { paise } from '../money/paise';
import { accept, refuse, type Result } from '../result';
import { findBlocks, holdsFigures, layoutOf, type Block } from './blocks';
import { captionsOf } from './captions';
import { agreeWith, openDesk, TooManyPeopleError, type Desk, type Request } from './desk';
import { figureReader } from './figures';
import type { Grid, SheetRefusal } from './grid';
import { identify, type Draft } from './identity';
import { readNightRows } from './layouts/nightRows';
import { readPlayerAndNight } from './layouts/playerAndNight';
import { readPlayerRows } from './layouts/playerRows';
import { readSplitwise } from './layouts/splitwise';
import { sumOf, type Item, type Person, type Reading } from './reading';
import { resultsOf } from './results';

type Found = Pick<Reading, 'layout' | 'columns'> & { drafts: Draft[] };

/** Reads a sheet of a kind that it knows, and gives null for any other. */
export type LayoutReader = (desk: Desk) => Promise<Found | null>;

const NIGHTS = {
  nightRows: readNightRows,
  playerRows: readPlayerRows,
  playerAndNight: readPlayerAndNight,
};

function noteUnread(desk: Desk, blocks: Block[], columns: Block['columns']) {
  for (const [row, cells] of desk.rows.slice(0, blocks[0]!.header).entries())
    if (holdsFigures(cells)) desk.leaveOut('aboveHeadings', { row });
  for (const { at, role, doubt, heading } of columns)
    if (doubt && role === 'ignore') desk.leaveOut(doubt, { column: at }, heading);
}

/** A row of names may also be something else, such as that month's order of merit. */
function noteMovedPlayers(desk: Desk, blocks: Block[]) {
  for (const [at, { header, columns }] of blocks.entries()) {
    const before = blocks[at - 1]?.columns ?? [];
    if (before.some(({ role, key }, column) => role === 'net' && key !== columns[column]?.key))
      desk.pointOut('headingsChange', { row: header });
  }
}

const readByHeadings: LayoutReader = async (desk) => {
  const blocks = findBlocks(desk.rows, desk.choices.roles);
  if (!blocks[0]) return null;
  const layout = layoutOf(blocks[0].columns);
  const byKey = new Map(blocks.flatMap((block) => block.columns.map((one) => [one.key, one])));
  const columns = [...byKey.values()];
  if (!layout) return { layout, columns, drafts: [] };

  noteUnread(desk, blocks, columns);
  if (layout === 'nightRows') noteMovedPlayers(desk, blocks);
  const reader = figureReader(desk, blocks);
  const drafts =
    layout === 'splitwise'
      ? await readSplitwise(desk, blocks, reader)
      : resultsOf(
          desk,
          await NIGHTS[layout](desk, blocks, reader),
          layout,
          captionsOf(desk, blocks[0]),
        );
  return { layout, columns, drafts };
};

function peopleOf({ names, stated }: Desk, items: readonly Item[]): Person[] {
  const sums = names.map(() => 0);
  for (const { nets } of items) for (const { person, net } of nets) sums[person]! += net;
  return names.map((name, person) => {
    const net = paise(sums[person]!);
    const totals = stated.get(person) ?? [net];
    return agreeWith(totals, net) ? { name, net } : { name, net, stated: totals.at(-1) };
  });
}

async function readOnce(grid: Grid, request: Request, own: LayoutReader): Promise<Reading | null> {
  const desk = openDesk(grid, request);
  const found = (await own(desk)) ?? (await readByHeadings(desk));
  if (!found) return null;
  const items = await identify(desk, found.drafts);
  return {
    layout: found.layout,
    columns: found.columns,
    categories: desk.categories,
    guesses: desk.guesses,
    people: peopleOf(desk, items),
    hasTotals: desk.stated.size > 0,
    items: items.sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day)),
    notes: desk.notes,
  };
}

const faultsIn = ({ people, items }: Reading) =>
  people.filter(({ stated }) => stated !== undefined).length +
  items.filter(({ nets, hasWelfare }) => !hasWelfare && sumOf(nets) !== 0).length;

/** Two games can end alike, so repeats are kept unless the sheet adds up better without them. */
async function withRepeatsDecided(
  read: (keep?: boolean) => Promise<Reading | null>,
  keep?: boolean,
) {
  const first = await read(keep);
  if (!first?.notes.some(({ cause }) => cause === 'repeat')) return first;
  const isProven = first.hasTotals && faultsIn(first) === 0;
  const without = keep === undefined && faultsIn(first) > 0 ? await read(false) : null;
  const reading = without && faultsIn(without) < faultsIn(first) ? without : first;
  const value = keep ?? reading === first;
  const inDoubt = keep !== undefined || !isProven;
  reading.guesses.push({ name: 'keepRepeats', value, options: [true, false], inDoubt });
  return reading;
}

/** `own` reads the app's own games file, whose words the domain does not know. */
export async function readGrid(
  grid: Grid,
  request: Request,
  own: LayoutReader,
): Promise<Result<Reading, SheetRefusal>> {
  const { choices } = request;
  try {
    const reading = await withRepeatsDecided(
      (keepRepeats) => readOnce(grid, { ...request, choices: { ...choices, keepRepeats } }, own),
      choices.keepRepeats,
    );
    return reading ? accept(reading) : refuse({ code: 'noTable' });
  } catch (error) {
    if (error instanceof TooManyPeopleError) return refuse({ code: 'pastLimit', limit: 'people' });
    throw error;
  }
}
