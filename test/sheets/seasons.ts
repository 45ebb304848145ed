// Random seasons, written as groups write them. It uses none of the app's reading code.
import { unparse } from 'papaparse';
import writeExcelFile from 'write-excel-file/universal-single-thread';

const NAMES = [
  ...['Asha', 'Ravi', 'Meena', 'లక్ష్మి', 'रमेश', 'கார்த்திக்', 'Rao, "Anna"', 'José', 'Max'],
  ...['Srinivas K', 'Srinivas R', 'D’Souza', 'May', 'Player 2'],
];
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const DAY_MS = 86_400_000;

/** Nights by day, each with its players' nets in paise. */
export function randomSeason(roll, nights, names = roll.some(NAMES, roll.between(3, 9))) {
  const unit = roll.pick([1, 50, 100, 1000]);
  const apart = Math.min(20, 6000 / nights);
  let time = Date.UTC(2026, roll.between(0, 11), 20);
  const played = Array.from({ length: nights }, () => {
    const present = roll.some(names, roll.between(2, Math.min(7, names.length)));
    let nets = [0];
    while (nets.includes(0)) {
      nets = present.slice(1).map(() => unit * roll.between(-15_000, 15_000));
      nets.push(-nets.reduce((sum, net) => sum + net));
    }
    time -= roll.between(1, Math.ceil(apart)) * DAY_MS;
    const day = new Date(time).toISOString().slice(0, 10);
    return { day, nets: Object.fromEntries(present.map((name, at) => [name, nets[at]])) };
  }).reverse();
  return { names: names.filter((name) => played.some(({ nets }) => name in nets)), nights: played };
}

const ordinal = (day) => day + ({ 1: 'st', 2: 'nd', 3: 'rd' }[day > 20 ? day % 10 : day] ?? 'th');

/** Each spelling, and the order that it is in. */
const DATES = [
  [(y, m, d) => new Date(Date.UTC(y, m - 1, d)).toISOString().slice(0, 10)],
  [(y, m, d) => `${d}/${m}/${y}`, 'dayFirst'],
  [(y, m, d) => `${m}/${d}/${y} 9:30 PM`, 'monthFirst'],
  [(y, m, d) => [d, m, y % 100].map((part) => `${part}`.padStart(2, '0')).join('.'), 'dayFirst'],
  [(y, m, d) => `${ordinal(d)} ${MONTHS[m - 1]} ${y}`],
  [(y, m, d) => `${MONTHS[m - 1].slice(0, 3)} ${d}, ${y}`],
  [(y, m, d) => `${d}-${MONTHS[m - 1].slice(0, 3)}-${y % 100}`],
  [(y, m, d) => `${d} ${MONTHS[m - 1].slice(0, 3)}`],
  [(y, m, d) => Date.UTC(y, m - 1, d) / DAY_MS + 25_569],
];

const grouped = (rupees, locale) =>
  Math.abs(rupees).toLocaleString(locale, { minimumFractionDigits: 2 });

const AMOUNTS = [
  (rupees) => rupees,
  (rupees) => rupees - 1e-9,
  (rupees) => (rupees < 0 ? `(${grouped(rupees, 'en-US')})` : grouped(rupees, 'en-US')),
  (rupees) => `${rupees < 0 ? '−' : '+'}₹${grouped(rupees, 'en-IN')}`,
  (rupees) => `Rs. ${Math.abs(rupees)}${rupees < 0 ? '-' : '/-'}`,
  (rupees) => `${rupees < 0 ? '-' : ''}${grouped(rupees, 'de-DE')} €`,
];

const sumOf = (nights, name) => nights.reduce((sum, { nets }) => sum + (nets[name] ?? 0), 0);

export const LAYOUTS = {
  nightRows: ({ names, nights }, { date, amount }) => [
    ['Date', 'Host', ...names, 'Check'],
    ...nights.map(({ day, nets }) => [
      date(day),
      Object.keys(nets)[0],
      ...names.map((name) => amount(nets[name])),
      0,
    ]),
    ['Total', '', ...names.map((name) => amount(sumOf(nights, name)))],
  ],
  runningTotals: ({ names, nights }, { date, amount }) => [
    ['', ...names],
    ...nights.map(({ day }, at) => [
      date(day),
      ...names.map((name) => amount(sumOf(nights.slice(0, at + 1), name))),
    ]),
  ],
  playerRows: ({ names, nights }, { date, amount }) => [
    ['Rank', 'Player', ...nights.map(({ day }) => date(day)), 'Total'],
    ...names.map((name, at) => [
      at + 1,
      name,
      ...nights.map(({ nets }) => amount(nets[name])),
      amount(sumOf(nights, name)),
    ]),
  ],
  playerAndNight: ({ nights }, { date, amount }) => [
    ['Name', 'Date', 'Profit/Loss'],
    ...nights.flatMap(({ day, nets }) =>
      Object.entries(nets).map(([name, net]) => [name, date(day), amount(net)]),
    ),
  ],
  buyIns: ({ nights }, { date, amount }) => [
    ['Date', 'Player', 'Buy in', 'Cash out'],
    ...nights.flatMap(({ day, nets }) =>
      Object.entries(nets).map(([name, net], at) => {
        const buyIn = Math.max(500_00, -net);
        return [at === 0 ? date(day) : '', name, amount(buyIn), amount(buyIn + net)];
      }),
    ),
  ],
  splitwise: ({ names, nights }, { date, amount }) => [
    ['Date', 'Description', 'Category', 'Cost', 'Currency', ...names],
    [],
    ...nights.map(({ day, nets }) => [
      date(day),
      'Rummy',
      'General',
      amount(100_00),
      'INR',
      ...names.map((name) => amount(nets[name] ?? 0)),
    ]),
    [],
    [
      date(nights.at(-1).day),
      'Total balance',
      ' ',
      ' ',
      'INR',
      ...names.map((name) => amount(sumOf(nights, name))),
    ],
  ],
};

function spelling([spellDate, order], spellAmount, absence) {
  return {
    order,
    date: (day) => spellDate(...day.split('-').map(Number)),
    amount: (paise) => (paise === undefined ? absence : spellAmount(paise / 100)),
  };
}

export const plainRows = (season) =>
  LAYOUTS.nightRows(season, spelling(DATES[0], AMOUNTS[0], null));

/** The season's rows in some spelling, and the true answer to each question that they may raise. */
export function spelt(roll, season, layout) {
  const style = spelling(roll.pick(DATES), roll.pick(AMOUNTS), roll.pick(['', '-', "Didn't play"]));
  const titles = roll.pick([
    [],
    [['Saturday rummy'], []],
    [['Rummy, at ours'], ['Kept by', 'Asha'], []],
  ]);
  const year = Number(season.nights[0].day.slice(0, 4));
  return {
    rows: [...titles, ...LAYOUTS[layout](season, style)],
    truth: { order: style.order, year, running: layout === 'runningTotals' },
  };
}

export function savedAsText(roll, rows) {
  const dialect = { delimiter: roll.pick([...',;\t']), quotes: roll.chance(20) };
  const text = rows.map((row) => unparse([row], dialect)).join(roll.pick(['\n', '\r\n', '\r']));
  return new TextEncoder().encode(roll.pick(['', '\ufeff']) + text);
}

/** Takes each sheet's rows by its name. */
export async function savedAsWorkbook(sheets) {
  const written = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }));
  return new Uint8Array(await writeExcelFile(written).toArrayBuffer());
}
