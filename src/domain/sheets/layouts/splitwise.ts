import { nameKey } from '../../input/text';
import { columnOf, type Block } from '../blocks';
import { daysOf, isUsableDay } from '../calendar';
import { inTurns, quoted, type Desk } from '../desk';
import type { FigureReader } from '../figures';
import { isBlank, textOf } from '../grid';
import { grouped } from '../grouped';
import type { Draft } from '../identity';
import { addFigure, newNight, type Night } from '../night';
import type { Category, CategoryUse, Role } from '../reading';
import { summaryIn, withoutUnit, wordIn } from '../words';

const PAYMENT =
  /^(payment|pago|pagamento|paiement|zahlung|betaling|betalning|pembayaran|płatność|भुगतान)$/;
const PLAY =
  /^(|general[e]?|général|geral|allgemein|algemeen|games|juegos|jogos|jeux|spiele|giochi|spellen)$/;
const CARDS = /\b(rummy|cards|poker)\b/i;
const SETTLING = /^settle all balances$/i;
const CURRENCIES_OFFERED = 20;

type Line = Night & Pick<Draft, 'cost'> & { category: string };

/** In any language, Splitwise describes a payment with the payer's name and then the other's. */
function readsAsPayment({ names }: Desk, { nets, title }: Line): boolean {
  const [from, to] = [...nets]
    .sort((a, b) => b.net - a.net)
    .map(({ person }) => names[person]!.split(' ')[0]!);
  return nets.length === 2 && title.startsWith(`${from} `) && title.includes(` ${to}`);
}

function guessUse(desk: Desk, name: string, lines: Line[]): CategoryUse {
  const key = nameKey(name);
  if (PLAY.test(key) || lines.every(({ title }) => CARDS.test(title))) return 'result';
  const isPayment =
    PAYMENT.test(key) || SETTLING.test(key) || lines.every((line) => readsAsPayment(desk, line));
  return isPayment ? 'payment' : 'expense';
}

function categoriesOf(desk: Desk, lines: Line[]): Map<string, Category> {
  return new Map(
    [...grouped(lines, ({ category }) => category)].map(([name, own]) => {
      const key = `:${name}`;
      const use = desk.choices.uses?.[key] ?? guessUse(desk, name, own);
      return [name, { key, name, rows: own.length, use }];
    }),
  );
}

function decideCurrency(desk: Desk, blocks: Block[]): string {
  const rows = new Map<string, number>();
  for (const { body, columns } of blocks) {
    const at = columnOf(columns, 'currency');
    for (const code of body.map((row) => wordIn(desk.rows[row]![at]).toUpperCase()))
      if (code) rows.set(code, (rows.get(code) ?? 0) + 1);
  }
  const options = [...rows.keys()]
    .sort((a, b) => rows.get(b)! - rows.get(a)!)
    .slice(0, CURRENCIES_OFFERED);
  return desk.decide('currency', { value: options[0] ?? '', options, inDoubt: options.length > 1 });
}

/** Each column is another account, so a namesake is numbered, and can be matched in the preview. */
function membersOf(desk: Desk, columns: Block['columns']) {
  const counts = new Map<string, number>();
  return columns
    .filter(({ role }) => role === 'net')
    .map((column) => {
      const name = withoutUnit(column.heading);
      const count = (counts.get(nameKey(name)) ?? 0) + 1;
      counts.set(nameKey(name), count);
      return { column, person: desk.personNamed(count > 1 ? `${name} ${count}` : name) };
    });
}

/** Splitwise's export. Plus is one who gets, so in a payment it is the payer. */
export async function readSplitwise(desk: Desk, blocks: Block[], reader: FigureReader) {
  const currency = decideCurrency(desk, blocks);
  const lines: Line[] = [];
  for (const { body, columns } of blocks) {
    const roles: Role[] = ['date', 'title', 'category', 'cost', 'currency'];
    const places = roles.map((role) => columnOf(columns, role));
    const people = membersOf(desk, columns);

    await inTurns(body, desk.progress, (row) => {
      const [date, description, category, cost, code] = places.map((at) => desk.rows[row]![at]);
      const title = textOf(description);
      const night = newNight({ row }, date, title, title);
      for (const { column, person } of people)
        addFigure(night, person, reader.figureAt(row, [column]));
      const isChosen = wordIn(code).toUpperCase() === currency;
      const nets = night.nets.filter(({ net }) => net !== 0);
      if (isBlank(category) && (isBlank(cost) || summaryIn([date, description]))) {
        if (isChosen) for (const { person, net } of night.nets) desk.state(person, net);
      } else if (night.isSpoilt || night.nets.length === 0) return;
      else if (!isChosen) desk.leaveOut('otherCurrency', { row }, code);
      else if (nets.length === 0) desk.leaveOut('tooFewPlayers', { row });
      else {
        const kind = SETTLING.test(title) ? title : quoted(category);
        lines.push({ ...night, nets, category: kind, cost: reader.amountOf(cost) ?? undefined });
      }
    });
  }

  const categories = categoriesOf(desk, lines);
  desk.categories = [...categories.values()];
  const days = daysOf(
    desk,
    lines.map(({ date }) => date),
  );
  return lines.flatMap(({ place, date, label, title, nets, cost, category }, at): Draft[] => {
    const [day = null, kind] = [days[at], categories.get(category)!.use];
    if (kind === 'ignore' || !isUsableDay(desk, day, date, place)) return [];
    return [{ kind, place, day, label, title, nets, cost }];
  });
}
