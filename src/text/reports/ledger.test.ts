import { appI18n } from '../i18n';
import { entrySentence, fundCause } from '../statement/entries';
import { duesText, reminderText, settleUpText } from './ledger';
import { csvLines, toCsv } from './csv';
import { ledgerRow, welfareRows } from './ledgerCsv';

const NAMES = { r: 'రమేష్', a: 'Rao, "Anna"', s: '=SUM(A1)' };
const voice = { i18n: appI18n, nameOf: (id) => NAMES[id], currency: '₹' };
const on = (month, day) => `2027-0${month}-0${day}`;
const TODAY = new Date(2027, 7, 9, 0, 30).getTime();

const line = (day, amount, balance, fields) => ({
  ...{ playerId: 'r', kind: 'payment', event: 'payment', gameId: null, gameType: null },
  ...{ method: null, otherId: null, note: '', day, amount, balance, ...fields },
});
const diwali = { event: 'correction', gameName: 'Diwali', gameType: 'pool101' };

const fundLine = (day, kind, amount, reason = '') => ({
  ...{ day, kind, amount, reason, gameId: null },
  gameType: kind === 'collection' ? 'pool51' : null,
});

test.each([
  [-1, { method: 'cash' }, 'Paid ₹1 in cash', 'Paid in'],
  [-1, { method: 'other', otherId: 'r' }, 'Paid ₹1 to రమేష్', 'Paid రమేష్'],
  [1, { method: 'upi' }, 'Got ₹1 by UPI', 'Paid out'],
  [1, { method: 'cash', otherId: 'r' }, 'Got ₹1 from రమేష్ in cash', 'Got from రమేష్'],
  [-1, { event: 'opening' }, 'Opening balance: gets ₹1', 'Opening balance'],
  [-1, { event: 'writeOff' }, 'Dues written off: ₹1', 'Dues written off'],
  [1, { event: 'writeOff' }, 'Winnings given up: ₹1', 'Winnings given up'],
  [1, { event: 'bearing', otherId: 'r' }, 'Took on రమేష్’s dues: ₹1', 'Took on రమేష్’s dues'],
  [-1, { event: 'bearing', otherId: 'r' }, 'Given రమేష్’s winnings: ₹1', 'Given రమేష్’s winnings'],
  [1, { event: 'reversal' }, 'Write-off taken back: ₹1', 'Write-off taken back'],
  [-1, { event: 'reversal' }, 'Winnings given back: ₹1', 'Winnings given back'],
  [
    -1,
    { event: 'bearingReversal', otherId: 'r' },
    'Freed of రమేష్’s dues: ₹1',
    'Freed of రమేష్’s dues',
  ],
  [
    1,
    { event: 'bearingReversal', otherId: 'r' },
    'Gave back రమేష్’s winnings: ₹1',
    'Gave back రమేష్’s winnings',
  ],
  [
    -500,
    { method: 'cash', advance: 40_00, note: 'No change' },
    'Paid ₹500 in cash (₹40 as an advance · No change)',
    'Paid in (40 as an advance)',
  ],
  [-9, { event: 'expense', note: 'Tea' }, 'Paid for Tea: ₹9', 'Paid for an expense'],
  [3, { event: 'expense', note: 'Tea' }, 'Share of Tea: ₹3', 'Share of an expense'],
  [1, { ...diwali, event: 'game' }, 'Diwali: lost ₹1', 'Diwali (Pool 101)'],
  [-1, { event: 'game', gameKind: 'result' }, 'Game (result only): won ₹1', 'Game (result only)'],
  [-1, diwali, 'Diwali corrected: ₹1 in your favour', 'Diwali (Pool 101)'],
  [1, { ...diwali, turn: 'voided' }, 'Diwali voided: ₹1 against you', 'Diwali (Pool 101, voided)'],
  [
    1,
    { ...diwali, turn: 'restored' },
    'Diwali brought back: ₹1 against you',
    'Diwali (Pool 101, brought back)',
  ],
])(
  'a line of %i rupee with %j is worded in a statement and a CSV',
  (rupees, fields, said, cell) => {
    const only = line(on(8, 9), rupees * 100, rupees * 100, fields);
    expect(entrySentence(only, voice)).toBe(said);
    expect(ledgerRow(only, voice.nameOf)[3]).toBe(cell);
  },
);

test('reminders give the amount, since when, and the UPI id on a line of its own', () => {
  const owing = { playerId: 'r', balance: 40_00, openSince: on(3, 1) };
  expect(reminderText(owing, 'box@okbank', voice))
    .toBe(`Hi రమేష్, a gentle reminder that *₹40* is due from our rummy games, open since 1 Mar 2027.

You can pay by UPI to:
box@okbank

Thank you!`);
  const others = [
    { playerId: 'a', balance: -1_00_000_00, openSince: on(3, 1) },
    { playerId: 's', balance: 0, openSince: null },
  ];
  expect(duesText([...others, owing], null, TODAY, voice)).toBe(`*Rummy dues*, 9 Aug 2027

• రమేష్ *owes ₹40*, since 1 Mar 2027

• Rao, "Anna" *gets ₹1,00,000*`);
});

test('the settle-up list gives each payee’s UPI id once', () => {
  const transfers = [
    { fromId: 'r', toId: 'a', amount: 40_00 },
    { fromId: null, toId: 'a', amount: 12_50 },
    { fromId: 's', toId: null, amount: 5_00 },
  ];
  const upiIdOf = (party) => (party === 'a' ? 'anna@okbank' : null);
  expect(settleUpText(transfers, upiIdOf, TODAY, voice)).toBe(`*Settle up*, 9 Aug 2027
• రమేష్ pays Rao, "Anna" *₹40*
• Cash box pays Rao, "Anna" *₹12.50*
• =SUM(A1) pays the cash box *₹5*

*UPI ids*
Rao, "Anna": anna@okbank`);
});

test('the fund’s statement and CSV word expenses, reversals and voids', () => {
  const lines = [
    fundLine(on(8, 1), 'expense', -9_00, 'Tea'),
    fundLine(on(8, 2), 'reversal', 4_00, 'Moved away'),
    { ...fundLine(on(8, 3), 'correction', -5_00), ...diwali, turn: 'voided' },
  ];
  expect(lines.map((one) => fundCause(one, appI18n))).toEqual([
    'Expense (Tea)',
    'Write-off taken back (Moved away)',
    'Diwali voided',
  ]);
  expect(
    welfareRows(lines)
      .slice(1)
      .map(([, kind, details]) => `${kind}: ${details}`),
  ).toEqual([
    'Expense: Tea',
    'Write-off taken back: Moved away',
    'Correction: Diwali (Pool 101, voided)',
  ]);
});

test('in a CSV amounts stay numbers, and no text can start a formula', () => {
  const paid = { playerId: 's', method: 'upi', otherId: 'a', note: 'Half;=1+1' };
  const ledger = csvLines([ledgerRow(line(on(3, 2), -100_00, 115_75, paid), voice.nameOf)]);
  expect(ledger).toBe(
    `2027-03-02,"'=SUM(A1)",Payment,"Paid Rao, ""Anna""",UPI,-100,115.75,"Half;=1+1",\r\n`,
  );
  const fund = [
    { ...fundLine(on(8, 9), 'collection', 70), balance: 70 },
    { ...fundLine(on(8, 9), 'withdrawal', -10, '-tea'), balance: 60 },
  ];
  expect(toCsv(welfareRows(fund))).toBe(
    '\ufeffDate,Kind,Details,Amount,Fund,Game\r\n' +
      '2027-08-09,From a game,Pool 51,0.7,0.7,\r\n' +
      `2027-08-09,Withdrawal,"'-tea",-0.1,0.6,\r\n`,
  );
});
