import { msg } from '@lingui/core/macro';

import type { ItemisedStatement } from '../../domain/statement/figures';
import { dateText } from '../dates';
import { factLine } from '../lists';
import type { Voice } from '../voice';
import { tooManyEntries } from './entries';
import { asOfText, headlines, periodTitle } from './figures';
import { html } from './html';
import {
  entryTables,
  figureTables,
  isAmount,
  titleOf,
  type Cell,
  type Letterhead,
  type Table,
} from './tables';

const TABLE_POINTS = 9;
/** A4, less its margins. */
const PAGE_POINTS = 516;
/** In ems: an average character of a figure, a cell's padding, and the least room for words. */
const [CHARACTER, PADDING, WORDS] = [0.53, 0.9, 10.5];

const styles = ({ text, muted, rule, background, felt, brass, loss }: Letterhead['colors']) => html`
  <style>
    @page {
      size: A4;
      margin: 14mm 14mm 16mm;
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
        font: 8pt sans-serif;
        color: ${muted};
      }
    }
    * {
      margin: 0;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    body {
      font:
        10pt/1.4 system-ui,
        sans-serif;
      font-variant-numeric: tabular-nums;
      color: ${text};
    }
    header {
      display: flex;
      justify-content: space-between;
      align-items: flex-end;
      gap: 18pt;
      padding-bottom: 8pt;
      border-bottom: 2pt solid ${brass};
    }
    h1 {
      font-size: 20pt;
      line-height: 1.3;
      color: ${felt};
    }
    h2 {
      font-size: 12pt;
      color: ${felt};
    }
    h1,
    .words {
      overflow-wrap: anywhere;
    }
    header .period {
      flex: none;
      text-align: right;
    }
    dl {
      display: flex;
      flex-wrap: wrap;
      gap: 6pt 18pt;
      padding: 10pt 12pt;
      background: ${background};
    }
    dl div {
      flex: 1 1 auto;
    }
    dd {
      font-size: 16pt;
      font-weight: 700;
    }
    dt,
    p,
    small {
      font-size: 9pt;
      font-weight: 400;
      color: ${muted};
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    tr {
      break-inside: avoid;
    }
    th,
    td {
      padding: 0.4em 0.45em;
      text-align: left;
      vertical-align: baseline;
    }
    th {
      vertical-align: bottom;
    }
    tr > :first-child {
      padding-left: 0;
    }
    tr > :last-child {
      padding-right: 0;
    }
    td {
      border-bottom: 0.5pt solid ${rule};
    }
    td:last-child,
    .total td {
      font-weight: 700;
    }
    .total td {
      border-top: 1pt solid ${felt};
      border-bottom: 0;
    }
    .total {
      break-before: avoid;
    }
    .title div {
      display: flex;
      justify-content: space-between;
      align-items: baseline;
      gap: 12pt;
      padding-top: 14pt;
    }
    .headings th {
      font-size: 0.9em;
      color: ${muted};
      border-bottom: 1pt solid ${felt};
    }
    .words {
      min-width: 9em;
    }
    .day {
      width: 7.5em;
      white-space: nowrap;
    }
    .amount {
      text-align: right;
    }
    td.amount {
      white-space: nowrap;
    }
    td:last-child[data-sign='-1'] {
      color: ${loss};
    }
    td[data-sign='0'] {
      color: ${muted};
      font-weight: 400;
    }
    footer {
      padding-top: 12pt;
      break-inside: avoid;
    }
  </style>
`;

function cellOf(cell: Cell, isLast: boolean, { i18n }: Voice) {
  if (typeof cell === 'string') return html`<td class="words"><bdi>${cell}</bdi></td>`;
  if ('day' in cell) return html`<td class="day">${dateText(cell.day, i18n)}</td>`;
  const text = cell.amount === 0 && !isLast ? '–' : cell.text;
  return html`<td class="amount" data-sign="${Math.sign(cell.amount)}">${text}</td>`;
}

/** No figure breaks and no column leaves the page, so large sums are set smaller. */
function pointsFor({ headings, rows, total = [] }: Table): number {
  const ems = headings.map((heading, column) => {
    const figures = [...rows, total].map((row) => row[column]).filter(isAmount);
    const unbroken = [...figures.map(({ text }) => text), ...heading.split(' ')];
    const longest = unbroken.reduce((most, { length }) => Math.max(most, length), 0);
    return figures.length > 0 ? longest * CHARACTER + PADDING : WORDS;
  });
  return Math.min(TABLE_POINTS, PAGE_POINTS / ems.reduce((sum, width) => sum + width));
}

/** The title is in the head, which is printed again on each page that the table runs on to. */
function tableOf(table: Table, runningTitle: string, voice: Voice) {
  const { title, headings, rows, total } = table;
  const cells = (row: Cell[]) =>
    row.map((cell, column) => cellOf(cell, column === row.length - 1, voice));
  const headingOf = (heading: string, column: number) =>
    html`<th scope="col" class="${isAmount(rows[0]?.[column]) && 'amount'}">${heading}</th>`;
  return html`
    <table style="font-size: ${pointsFor(table)}pt">
      <thead>
        <tr class="title">
          <th colspan="${headings.length}">
            <div>
              <h2>${title}</h2>
              <small>${rows.length > 1 && runningTitle}</small>
            </div>
          </th>
        </tr>
        <tr class="headings">
          ${headings.map(headingOf)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (row) =>
            html`<tr>
              ${cells(row)}
            </tr>`,
        )}
        ${
          total &&
          html`<tr class="total">
            ${cells(total)}
          </tr>`
        }
      </tbody>
    </table>
  `;
}

/** A statement as a document to print on A4. It loads nothing and runs nothing. */
export function statementPage(
  statement: ItemisedStatement,
  { source, colors }: Letterhead,
  voice: Voice,
): string {
  const { i18n } = voice;
  const { playerId } = statement.subject;
  const [title, period] = [titleOf(statement, voice), periodTitle(statement.days, i18n)];
  const runningTitle = factLine(playerId && voice.nameOf(playerId), period);
  const tables = [
    ...figureTables(statement, voice),
    ...entryTables(statement, voice, { joinsGames: true }),
  ];
  const notes = [
    !statement.lines && tooManyEntries(i18n),
    statement.players.length > 0 &&
      i18n._(
        msg`A plus, and what a player paid, count in their favour. A minus, and what they received, count against them.`,
      ),
    statement.fund !== null &&
      i18n._(msg`Cash in hand is the fund, less what is to collect, plus what is to pay out.`),
  ];
  return html`<!doctype html>
    <html lang="${i18n.locale}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${factLine(title, period)}</title>
        ${styles(colors)}
      </head>
      <body>
        <header>
          <div>
            <p>${source ?? ''}</p>
            <h1>${title}</h1>
          </div>
          <div class="period">
            <h2>${period}</h2>
            <p>${asOfText(statement, i18n)}</p>
          </div>
        </header>
        <dl>
          ${headlines(statement, voice).map(
            ({ label, text }) =>
              html`<div>
                <dt>${label}</dt>
                <dd>${text}</dd>
              </div>`,
          )}
        </dl>
        ${tables.map((table) => tableOf(table, runningTitle, voice))}
        <footer>${notes.map((note) => note && html`<p>${note}</p>`)}</footer>
      </body>
    </html>`.markup;
}
