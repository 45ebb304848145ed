import type { Day } from '../../domain/days';
import type { StatementLine } from '../../domain/ledger/statement';
import { paise, type Paise } from '../../domain/money/paise';
import { byName } from '../../domain/people';
import { daysToSearch, type DayRange } from '../../domain/periods';
import type { LedgerEntry, WelfareEntry } from '../../domain/records/ledger';
import {
  fundFigures,
  hasFigures,
  playerFigures,
  type EntrySum,
  type ItemisedStatement,
  type Statement,
  type Subject,
} from '../../domain/statement/figures';
import { termAround } from '../../domain/statement/period';
import type { Db } from '../database';
import { selectNumber, selectRows } from '../read';
import { readDatedAccounts } from './ledger';
import {
  countLines,
  readStatement,
  readWelfareLines,
  readWelfareMonths,
  walkLines,
} from './statement';

export interface StatementRequest {
  subject: Subject;
  days: DayRange;
  today: Day;
}

/** A workbook and a PDF are each made in one go, which must not hold up a phone for long. */
const MOST_LINES = 10_000;
const FEWEST_RECENT_LINES = 15;
const RECENT_FUND_MONTHS = 6;

const OWN_ENTRIES = 'from ledgerEntries e where e.playerId = players.id and e.amount <> 0';

async function readPlayerFigures(db: Db, playerId: string | null, { from, to }: DayRange) {
  const players = await selectRows<{ id: string; name: string; balance: Paise; sums: string }>(
    db,
    `select id, name, coalesce(balance, 0) - (select total(amount) ${OWN_ENTRIES} and day > ?) as balance, (
       select json_group_array(json_object('kind', kind, 'amount', amount)) from (
         select kind, sum(amount) as amount ${OWN_ENTRIES} and day between ? and ?
         group by kind, e.amount < 0
       )
     ) as sums
     from players left join balances on balances.playerId = id where id = coalesce(?, id)`,
    [to, from, to, playerId],
  );
  return players
    .sort(byName)
    .map(({ id, balance, sums }) =>
      playerFigures(id, balance, JSON.parse(sums) as EntrySum<LedgerEntry['kind']>[]),
    );
}

const readFundSums = (db: Db, { from, to }: DayRange) =>
  selectRows<EntrySum<WelfareEntry['kind']>>(
    db,
    'select kind, sum(amount) as amount from welfareEntries where day between ? and ? group by kind',
    [from, to],
  );

const readFundAtClose = (db: Db, { to }: DayRange) =>
  selectNumber(
    db,
    'select balance - (select total(amount) from welfareEntries where day > ?) from fund',
    [to],
  ).then(paise);

/** It takes several queries, as do the reads below: run each in a snapshot. */
export async function readFigures(
  db: Db,
  { subject, days, today }: StatementRequest,
): Promise<Statement> {
  const searched = daysToSearch(days, today);
  const heading = { subject, days, asOf: days.to < today ? days.to : today };
  const players = readPlayerFigures(db, subject.playerId ?? null, searched);
  if (subject.of === 'player') return { ...heading, players: await players, fund: null };
  const [everyone, fund, sums] = await Promise.all([
    players,
    readFundAtClose(db, searched),
    readFundSums(db, searched),
  ]);
  return {
    ...heading,
    players: subject.of === 'book' ? everyone.filter(hasFigures) : [],
    fund: fundFigures(fund, sums, everyone),
  };
}

export const linesOf = ({ subject, days, today }: StatementRequest) => ({
  ...daysToSearch(days, today),
  playerId: subject.playerId ?? null,
});

async function readLines(
  db: Db,
  request: StatementRequest,
  { players }: Statement,
  onProgress?: (done: number) => void,
) {
  const count = await countLines(db, linesOf(request));
  if (count > MOST_LINES) return null;
  const lines: StatementLine[] = [];
  await walkLines(db, linesOf(request), players, (slice) => {
    lines.push(...slice);
    onProgress?.(lines.length / count);
  });
  return lines;
}

async function readFundLines(db: Db, request: StatementRequest, { fund }: Statement) {
  if (!fund) return [];
  const lines = await readWelfareLines(db, undefined, [], linesOf(request));
  let balance = fund.opening;
  return lines.reverse().map((line) => {
    balance = paise(balance + line.amount);
    return { ...line, balance };
  });
}

export interface Itemising {
  /** The whole book's statement lists the fund's entries, and the players' only if asked. */
  listsEveryone?: boolean;
  onProgress?: (done: number) => void;
}

export async function readItemised(
  db: Db,
  request: StatementRequest,
  { listsEveryone = false, onProgress }: Itemising = {},
): Promise<ItemisedStatement> {
  const statement = await readFigures(db, request);
  const listsPlayers = { player: true, book: listsEveryone, fund: false }[request.subject.of];
  return {
    ...statement,
    lines: listsPlayers ? await readLines(db, request, statement, onProgress) : [],
    fundLines: await readFundLines(db, request, statement),
  };
}

async function readRecentStarts(db: Db, { playerId }: Subject): Promise<Day[]> {
  if (playerId === undefined) {
    const months = (await readWelfareMonths(db)).slice(0, RECENT_FUND_MONTHS);
    return months.map(({ day }) => termAround('month', day).from);
  }
  const lines = await readStatement(db, playerId, FEWEST_RECENT_LINES);
  const accounts = await readDatedAccounts(db, playerId);
  return [...lines.map(({ day }) => day), ...accounts.flatMap(({ openSince }) => openSince ?? [])];
}

/** Up to today: the fund's latest months, or a player's latest entries and all that are open. */
export async function readRecentDays(db: Db, subject: Subject, today: Day): Promise<DayRange> {
  const starts = await readRecentStarts(db, subject);
  return { from: starts.reduce((first, day) => (day < first ? day : first), today), to: today };
}
