// Prints what comes of the largest files. A test runs it in a process with a small heap.
import { read } from './reading';
import { SHEET_PART, withSheetData } from './workbooks';

const MB = 2 ** 20;
const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));
const oneCellAt = (row) => withSheetData(`<row r="${row}"><c r="XFD${row}"><v>1</v></c></row>`);
const people = (count) =>
  `Date,${times(count, (at) => `P${at}`)}\n2026-10-03,${times(count, (at) => (at % 2 ? 5 : -5))}`;
const lines = (count) =>
  [
    'Game,Date,Player,Net',
    ...times(count - 1, (at) => `${Math.floor(at / 3)},2026-10-03,P${at % 3},${(at % 3) - 1}`),
  ].join('\n');

const swollen = withSheetData(' '.repeat(40 * MB));

function withSizeHidden() {
  const file = Buffer.from(swollen);
  // In the zip's directory, an entry's size stands 22 bytes before its name.
  file.writeUInt32LE(1000, file.lastIndexOf(SHEET_PART) - 22);
  return file;
}

const FILES = {
  'a byte too many': () => new Uint8Array(20 * MB + 1),
  'a workbook that inflates to 40 MB': () => swollen,
  'one that hides its size': withSizeHidden,
  'one cell at XFD1048576': () => oneCellAt(1_048_576),
  'one cell at XFD200': () => oneCellAt(200),
  'a row too many': () => lines(100_001),
  'twenty million line ends': () => `${'\n'.repeat(20e6)}a`,
  'twenty million commas': () => ','.repeat(20e6),
  'a cell too many': () => `${'1,'.repeat(99)}1\n`.repeat(20_000) + 1,
  'one wide row over many short ones': () => people(400) + '\n1'.repeat(90_000),
  '501 people': () => people(501),
  '500 people': () => people(500),
  '100,000 rows': () => lines(100_000),
};

async function report() {
  const outcomes = {};
  for (const [name, make] of Object.entries(FILES)) {
    const { refusal, ...reading } = await read(make());
    outcomes[name] = refusal ? (refusal.limit ?? refusal.code) : reading.people.length;
  }
  console.log(JSON.stringify(outcomes));
}

void report();
