import { doubtsIn, read, totalsOf } from '../../../test/sheets/reading';
import { savedAsWorkbook } from '../../../test/sheets/seasons';
import { columnLetters } from './grid';
import { planImport } from './plan';

/** All that the preview would say of a sheet that is still to be paid. A minus marks what is left out. */
async function preview(text, choices?) {
  const reading = await read(text.trimStart().replace(/^ +/gm, ''), choices);
  const playerIds = reading.people.map(({ name }) => name);
  const plan = planImport(
    reading.items,
    { playerIds, alreadyPaid: false, restToWelfare: false },
    new Map(),
  );
  const placeOf = ({ row, column }) =>
    (column === undefined ? '' : columnLetters(column)) + (row === undefined ? '' : row + 1);
  return {
    totals: totalsOf(reading),
    days: reading.items.map(({ day }) => day).join(' '),
    kinds: reading.items.map(({ kind }) => kind).join(' '),
    asks: doubtsIn(reading),
    notes: [...reading.notes, ...plan.notes].map(
      ({ place, cause, isLeftOut }) => `${isLeftOut ? '-' : ''}${placeOf(place)} ${cause}`,
    ),
    stale: reading.people.filter((one) => 'stated' in one).map(({ name }) => name),
    welfare: plan.welfare / 100,
  };
}

describe('a row for each night', () => {
  test('with titles, a banner, columns of trivia, and sums below', async () => {
    const sheet = `
      Gokuldham Rummy Club,,,,,,,,,
      "Rs 2 a point; settle by Sunday, please",,,,,,,,,

      ,,,Players,,,,,,
      S.No,Date,Venue,Asha (₹),Ravi (₹),Max (₹),Pot,Check,Winner,Remarks
      1,"Sat, 3rd Oct 2026",Flat 4B,"Rs. 1,20,000/-","(1,00,000)","20,000-",120000,0,Asha,late 2 am
      2,10th October 2026,Club,Didn't play,50,-50,50,0,Ravi,
      3,17th Oct 2026,Club,,,,,,,Cancelled
      4,24th Oct 2026,Club,0,7.899999999,-7.9,8,1.1E-13,Ravi,
      ,TOTAL,,120000,-99950,-20057.9,,,,
      ,Average,,60000,-33314.03,-6685.97,,,,
      ,Rank,,1,3,2,,,,
      Ravi still has the cards`;
    expect(await preview(sheet)).toMatchObject({
      days: '2026-10-03 2026-10-10 2026-10-24',
      asks: [],
      notes: ['-10 summary', '-11 summary', '-12 summary'],
      stale: ['Ravi'],
    });
    expect((await preview(sheet)).totals).toEqual({
      Asha: 120_000,
      Ravi: -99_942.1,
      Max: -20_057.9,
    });
  });

  test('with each fault at its place', async () => {
    const sheet = `
      Date,Asha,Ravi,Meena,
      2026-10-03,100,-60,-30,
      2026-10-10,1O0,-60,-40,
      2026-10-17,#REF!,-60,-40,
      Diwali,100,-60,-40,
      2062-10-24,100,-60,-40,
      2026-10-31,100,,,-100
      2026-11-07,-30,60,-30,`;
    expect((await preview(sheet)).notes).toEqual([
      ...['-E columnUnnamed', '-B3 amountUnreadable', '-B4 amountUnreadable', '-5 dateUnreadable'],
      ...['-6 dateInFuture', '-2 doesNotAddUp', '-7 tooFewPlayers'],
    ]);
  });

  test('with names merged over In and Out', async () => {
    const sheet = `
      Date,Asha,,Ravi,,Meena,,Total,
      ,In,Out,In,Out,In,Out,In,Out
      46298,200,500,200,100,200,,600,600
      46312,100,0,,,100,200,200,200`;
    const { totals, ...rest } = await preview(sheet);
    expect(totals).toEqual({ Asha: 200, Ravi: -100, Meena: -100 });
    expect(rest).toMatchObject({ days: '2026-10-03 2026-10-17', notes: [] });
  });

  test('headed anew each month, with other players in another order', async () => {
    const sheet = `
      October
      Date,Asha,Ravi,Meena
      17/10/2026,100,-60,-40
      Oct total,100,-60,-40

      November
      Date,Ravi,Kiran,Asha,Meena
      7/11/2026,30,20,-50,
      Nov total,30,20,-50,0`;
    expect(await preview(sheet)).toMatchObject({
      totals: { Asha: 50, Ravi: -30, Meena: -40, Kiran: 20 },
      stale: [],
    });
  });

  test.each([
    ['2027,Ravi,Asha,Meena', 30, ['3 headingsChange']],
    ['Rank,Ravi,Asha,Meena', 150, ['-3 summary']],
  ])('with %p half-way down', async (row, Asha, notes) => {
    const sheet = `Date,Asha,Ravi,Meena\n17/10/2026,100,-60,-40\n${row}\n2/1/2027,50,-70,20`;
    expect(await preview(sheet)).toMatchObject({ totals: { Asha }, notes });
  });

  test('with several games under one merged date, a kitty, and a total without a label', async () => {
    const sheet = `
      Date;Game;Asha;Ravi;Meena;Kitty
      17.10.2026;1;1.190,5;-600;-600;9,5
      ;2;1.190,5;-600;-600;9,5
      24.10.2026;1;-100;190;-100;10
      ;;2.281;-1.010;-1.300;29`;
    const { totals, ...rest } = await preview(sheet);
    expect(totals).toEqual({ Asha: 2281, Ravi: -1010, Meena: -1300 });
    expect(rest).toMatchObject({
      days: '2026-10-17 2026-10-17 2026-10-24',
      asks: [],
      notes: ['-5 summary'],
      welfare: 29,
    });
  });

  test('with a column that is no player, and running totals beside the nets', async () => {
    const sheet = `
      Date,Asha,Ravi,Meena,Samosas,,Asha,Ravi,Meena
      2026-10-03,100,-60,-40,12,,100,-60,-40
      2026-10-10,-90,50,40,20,,10,-10,0`;
    const { totals, notes } = await preview(sheet);
    expect(totals).toEqual({ Asha: 10, Ravi: -10, Meena: 0 });
    expect(notes).toEqual([
      '-E columnNoPlayer',
      '-G columnTwice',
      '-H columnTwice',
      '-I columnTwice',
    ]);
    const changed = await preview(sheet, {
      roles: { '4:Samosas': 'net', '3:Meena': 'ignore' },
      plusIsLoss: true,
    });
    expect(changed.totals).toEqual({ Asha: -10, Ravi: 10, Samosas: -32 });
  });

  test('of running totals, newest first, from a figure brought forward', async () => {
    const sheet = `
      Date,Asha,Ravi
      2026-10-17,1050,-1050
      2026-10-10,1150,-1150
      2026-10-03,1100,-1100
      Brought forward,1000,-1000`;
    expect(await preview(sheet)).toMatchObject({
      totals: { Asha: 50 },
      asks: ['running'],
      notes: ['-5 dateUnreadable'],
    });
    expect((await preview(`${sheet}\nTotal,4300,-4300`)).asks).toEqual(['running']);
    expect((await preview(sheet, { running: false })).totals.Asha).toBe(3300);
  });

  test('whose figures swing widely, but stand still for the absent, may be running totals', async () => {
    const sheet = 'Date,A,B,C\n2026-10-03,70,-120,50\n2026-10-10,-10,25,-15\n2026-10-17,-10,-30,40';
    expect((await preview(sheet)).asks).toEqual(['running']);
  });

  test.each([
    'Date,A,B,C\n2026-10-03,100,-40,-60\n2026-10-10,-300,260,40\n2026-10-17,200,-300,100',
    'Date,A,B,C\n2026-10-03,100,-40,-60\n2026-10-10,-300,360,\n2026-10-17,200,-300,100',
    'Date,Player,Balance\n2026-10-03,A,30\n2026-10-03,B,-30\n2026-10-10,A,-25\n2026-10-10,B,25',
  ])('too short to tell nets from running totals, is asked about: %#', async (sheet) => {
    expect((await preview(sheet)).asks).toEqual(['running']);
  });

  const OCTOBER = 'Date,Note,A,B,C\n2026-10-13,,300,-100,-200\n2026-10-20,,-50,150,-100';

  test.each([
    ['Month total', 250],
    ['Oct 2026 total', 250],
    ['Total for October', 250],
    ['Closing balance', 250],
    ['Balance c/f', 250],
    ['Opening balance', 250],
    ['Total disaster', 500],
  ])('with %p beside a date', async (note, A) => {
    expect((await preview(`${OCTOBER}\n2026-10-31,${note},250,50,-300`)).totals.A).toBe(A);
  });

  test('with a bare subtotal under each month', async () => {
    const sheet = `${OCTOBER}
      ,,250,50,-300
      2026-11-13,,10,-20,10
      2026-11-20,,-50,20,30
      ,,-40,0,40
      2026-12-13,,5,-10,5`;
    expect(await preview(sheet)).toMatchObject({
      totals: { A: 215 },
      notes: ['-4 summary', '-7 summary'],
    });
  });

  test('with a line that settles up, and then nights that were each paid', async () => {
    const sheet = `${OCTOBER}
      2026-10-21,Settled up,-250,-50,300
      2026-10-27,Paid,10,-20,10
      2026-10-28,Paid,-10,20,-10`;
    expect((await preview(sheet)).kinds).toBe('result result payment result result');
  });

  test('with a row twice', async () => {
    const sheet = 'Date,A,B\n2026-10-03,10,-10\n2026-10-03,10,-10\n2026-10-04,-9,9';
    expect(await preview(sheet)).toMatchObject({
      totals: { A: 11 },
      asks: ['running', 'keepRepeats'],
      notes: ['3 repeat'],
    });
    const once = { totals: { A: 1 }, asks: expect.arrayContaining(['keepRepeats']) };
    expect(await preview(sheet, { keepRepeats: false })).toMatchObject({
      ...once,
      notes: ['-3 repeat'],
    });
    expect(await preview(`${sheet}\nTotal,1,-1`)).toMatchObject(once);
    expect((await preview(`${sheet}\nTotal,11,-11`)).asks).toEqual([]);
  });
});

describe('dates', () => {
  const dated = (dates, title = '') =>
    `${title}\nDate,A,B\n${dates.map((date, at) => `${date},${at % 2 ? '5,-5' : '-9,9'}`).join('\n')}`;

  test.each([
    [['20 Dec', '27 Dec', '3 Jan'], '', '2026-12-20 2026-12-27 2027-01-03', ['year']],
    [['17 Jan', '27 Dec', '20 Nov'], '', '2025-11-20 2025-12-27 2026-01-17', ['year']],
    [['3 Oct', '7 Nov', '31 Oct'], '', '2026-10-03 2026-10-31 2026-11-07', ['year']],
    [['3 Oct', '7 Nov'], 'Rummy 2019', '2019-10-03 2019-11-07', ['year']],
    [['3 Oct', '7 Nov'], 'Rummy 2026', '2026-10-03 2026-11-07', []],
    [['3 Oct', '7 Nov'], 'Exported 2022-01-09', '2026-10-03 2026-11-07', ['year']],
    [['27 Dec', '3 Jan'], 'Season 2019-20', '2019-12-27 2020-01-03', ['year']],
    [['27 Dec 2020', '3 Jan', '7/2'], '', '2020-12-27 2021-01-03 2021-02-07', ['order']],
    [['3/10/2026', '7/11/2026'], '', '2026-10-03 2026-11-07', ['order']],
    [['10/3/2026', '10/17/2026'], '', '2026-10-03 2026-10-17', []],
    [['26-10-03', '26-10-17'], '', '2026-10-03 2026-10-17', ['order']],
    [['17/10/2026', '10/24/2026', '7/11/2026'], '', '2026-10-17 2026-11-07', ['order']],
  ])('%p under %p', async (dates, title, days, asks) => {
    const found = await preview(dated(dates, title));
    expect([found.days, found.asks.filter((name) => name !== 'running')]).toEqual([days, asks]);
  });

  test('the order and the year can be changed', async () => {
    const { days } = await preview(dated(['12/1', '1/2']), { order: 'monthFirst', year: 2020 });
    expect(days).toBe('2020-12-01 2021-01-02');
  });
});

test('a row for each player, in two seasons, with a night that has only a name', async () => {
  const sheet = `
    Updated,9 Jan 2027
    ,Games,Win %,46298,46312,Diwali,Total,Avg
    Asha,3,67%,300,-150,10,160,53.3
    Ravi,3,33%,-300,150,-10,-160,-53.3
    Check,,,0,0,0,0,

    ,Games,Win %,2 Jan 2027,,,Total,Avg
    ravi,1,100%,40,,,40,40
    Kiran,1,0%,-40,,,-40,-40`;
  const { totals, ...rest } = await preview(sheet);
  expect(totals).toEqual({ Asha: 150, Ravi: -110, Kiran: -40 });
  expect(rest).toMatchObject({
    days: '2026-10-03 2026-10-17 2027-01-02',
    notes: ['-5 summary', '-F dateUnreadable'],
    stale: ['Asha', 'Ravi'],
  });
});

describe('a row for each player and night', () => {
  test('with rebuys, a stale net, subtotals and a second game', async () => {
    const sheet = `
      Date,Player,Buy-in,Rebuy,Cash-out,Net,Running total
      17 Oct 2026,Asha,200,200,500,100,100
      ,Ravi,200,,100,-100,-100
      ,Asha,200,,150,-50,50
      ,Ravi,200,,240,50,-50
      ,Total,800,200,990,0,`;
    const { totals, ...rest } = await preview(sheet);
    expect(totals).toEqual({ Asha: 50, Ravi: -50 });
    expect(rest).toMatchObject({
      days: '2026-10-17 2026-10-17',
      notes: ['5 netDiffers', '-6 summary'],
    });
  });

  test('sorted by name, headed in Hindi, with one line twice', async () => {
    const sheet = `
      नाम,तारीख,रकम
      आशा,17/10/2026,100
      आशा,24/10/2026,-70
      रवि,17/10/2026,-100
      रवि,17/10/2026,-100
      रवि,24/10/2026,70`;
    expect(await preview(sheet)).toMatchObject({
      totals: { आशा: 30, रवि: -30 },
      asks: ['running', 'keepRepeats'],
      notes: ['-5 repeat'],
    });
  });

  test.each([
    ['Date,Name,Owes', 300],
    ['Plus owes and minus gets\nDate,Name,Amount', -300],
  ])('under %p, the sign is asked about', async (headings, Asha) => {
    const sheet = `${headings}\n2026-10-13,Asha,-300\n2026-10-13,Ravi,300`;
    expect(await preview(sheet)).toMatchObject({ totals: { Asha }, asks: ['plusIsLoss'] });
  });

  test('with each player’s dated total for the month', async () => {
    const sheet = `
      Date,Name,Net,Note
      2026-10-13,Asha,30,
      2026-10-13,Ravi,-30,
      2026-10-31,Asha,30,Month total
      2026-10-31,Ravi,-30,Month total`;
    expect(await preview(sheet)).toMatchObject({ totals: { Asha: 30 }, stale: [] });
  });
});

describe('Splitwise', () => {
  const sheet = `
    Note: does not include group expenses

    Datum,Beskrivning,Kategori,Kostnad,Valuta,Asha Rao,Ravi K,Meena (removed)

    2026-10-03,Rummy,Allmänt,300.00,INR,200.00,100.00,-300.00
    2026-10-04,Taxi,Taxi,30.00,USD,-10.00,20.00,-10.00
    2026-10-05,Chai,Mat,90.00,INR,60.00,-30.00,-30.00
    2026-10-05,Chai,Mat,90.00,INR,60.00,-30.00,-30.00
    2026-10-06,Meena betalade Asha R.,Inbetalning,100.00,INR,-100.00,0.00,100.00
    2026-10-07,Settle all balances,General,40.00,INR,0.00,-40.00,40.00

    2026-11-30,Totalt saldo, , ,INR,220.00,0.00,-220.00
    2026-11-30,Totalt saldo, , ,USD,-10.00,20.00,-10.00`;

  test('translated, in two currencies', async () => {
    expect(await preview(sheet)).toMatchObject({
      totals: { 'Asha Rao': 220, 'Ravi K': 0, Meena: -220 },
      kinds: 'result expense expense payment payment',
      asks: ['currency'],
      notes: ['-6 otherCurrency', '8 repeat'],
      stale: [],
    });
    expect(await preview(sheet, { currency: 'USD' })).toMatchObject({
      totals: { 'Ravi K': 20 },
      stale: [],
    });
  });

  test('two members of one name stay two people', async () => {
    const namesakes = `
      Date,Description,Category,Cost,Currency,Ravi,Ravi,Meena
      2026-10-03,Rummy,General,300.00,INR,300.00,-100.00,-200.00`;
    expect((await preview(namesakes)).totals).toEqual({ Ravi: 300, 'Ravi 2': -100, Meena: -200 });
  });

  test('its last row shows what leaving out a category costs', async () => {
    const { kinds, stale } = await preview(sheet, {
      uses: { ':Mat': 'result', ':Inbetalning': 'ignore' },
    });
    expect([kinds, stale]).toEqual(['result result result payment', ['Asha Rao', 'Meena']]);
  });
});

test('a workbook opens at its first sheet with results', async () => {
  const workbook = await savedAsWorkbook({
    Rules: [
      ['Drop', 20],
      ['Middle drop', 40],
    ],
    Standings: [
      ['Player', 'Total'],
      ['Asha', 10],
      ['Ravi', -10],
    ],
    'Season 2024': [
      ['Date', 'Asha', 'Ravi'],
      ['3 Oct', 10, -10],
    ],
  });
  const reading = await read(workbook);
  expect([reading.sheet, reading.items[0].day, doubtsIn(reading)]).toEqual([2, '2024-10-03', []]);
});

test.each([
  `Date,Asha,Ravi,Meena
   13 Oct 2026,300 Cr,100 Dr.,Rs 200Dr
   17 Oct 2026,lost 150,won 250,Lost 100`,
  `Date,Player,Won/Lost,Amount
   13 Oct 2026,Asha,Won,150
   13 Oct 2026,Ravi,won,150
   13 Oct 2026,Meena,Lost,300`,
])('words give the signs of %s', async (sheet) => {
  const { totals, notes } = await preview(sheet);
  expect(totals).toEqual({ Asha: 150, Ravi: 150, Meena: -300 });
  expect(notes).toEqual([]);
});
