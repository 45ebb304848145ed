// Ways to spoil a backup, as a failing disk, a text editor or another program might.

const ODD_VALUES = [
  ...[0, -1, 1, 0.5, 999, 1000, 1e9, 1e9 + 1, 2 ** 53 - 1, -(2 ** 53 - 1), 2 ** 53, 1e308],
  ...['', ' ', '40', '__proto__', 'constructor', "'); --", '\0', '\ud83d', 'x'.repeat(5000)],
  ...[null, true, false, [], [[]], {}, { length: 1e9 }, JSON.parse('{"__proto__":{"a":1}}')],
];

/** Every object or list below `value`, with each of its keys. */
const placesIn = (value) =>
  typeof value === 'object' && value !== null
    ? Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])])
    : [];

const copyOf = (value) => JSON.parse(JSON.stringify(value));

/** Mostly in ways that a record's schema allows, so that the audit behind it is reached. */
function mangleRow(roll, row, rows) {
  const [holder, key] = roll.pick(placesIn(row));
  const value = holder[key];
  const cousins = placesIn(roll.pick(rows)).filter(([, other]) => other === key);
  const way = roll.between(1, 10);
  if (way <= 4 && cousins.length > 0) holder[key] = copyOf(roll.pick(cousins)[0][key]);
  else if (way <= 7 && typeof value === 'number') {
    holder[key] = roll.pick([value + 1, value - 1, -value, 0, value * 1000, 2 ** 53 - 1]);
  } else if (way === 8) {
    if (Array.isArray(holder)) holder.splice(Number(key), 1);
    else delete holder[key];
  } else if (way === 9 && Array.isArray(value))
    holder[key] = [...value, ...value].slice(1).reverse();
  else holder[key] = copyOf(roll.pick(ODD_VALUES));
}

function manglePage(roll, { pages, books }) {
  const {
    book,
    table: collection,
    fields,
    rows,
  } = roll.pick(pages.filter((page) => page.rows.length > 0));
  const place = roll.between(0, rows.length - 1);
  const before = rows.length;
  const way = roll.between(1, 20);
  if (way === 1) rows.splice(place, 1);
  else if (way === 2) rows.push(rows[place].with(fields.indexOf('id'), roll.id()));
  else if (way === 3) rows.reverse();
  else if (way === 4) rows.length = place;
  else if (way === 5 && fields.includes('amount'))
    rows[place][fields.indexOf('amount')] = 2 ** 53 - 1;
  else mangleRow(roll, rows[place], rows);
  books[book].counts[collection] += rows.length - before;
}

/** The text of a backup with up to three things wrong in what it says, and now and then its frame. */
export function mangleJson(roll, json) {
  const file = JSON.parse(json);
  for (let faults = roll.pick([1, 1, 2, 3]); faults > 0; faults -= 1) manglePage(roll, file);
  if (roll.chance(10)) {
    const page = roll.pick(file.pages);
    const book = roll.pick(file.books);
    const holder = roll.pick([
      file,
      file.books,
      book,
      book.counts,
      file.pages,
      page,
      page.fields,
      page.fields,
    ]);
    holder[roll.pick(Object.keys(holder))] = roll.pick([...ODD_VALUES, ...page.fields]);
  }
  // The reader has one path for a page to a line, as the app writes it, and one for other layouts.
  const text = JSON.stringify(file);
  const laidOut = roll.chance(50) ? text : text.replace(/\{"book":|\]\}$/g, '\n$&') + '\n';
  const nested = '['.repeat(50_000) + ']'.repeat(50_000);
  return roll.chance(1) ? laidOut.replace(/,(null|true|false)/, `,${nested}`) : laidOut;
}

/** A zip's headers are at its two ends, so half of the damage is done there. */
export function mangleBytes(roll, bytes) {
  const near = roll.between(0, 120);
  const from = roll.chance(50)
    ? roll.pick([near, bytes.length - 1 - near])
    : roll.between(0, bytes.length - 1);
  const length = roll.pick([1, 2, 4, 512]);
  const noise = Array.from({ length }, () => roll.between(0, 255));
  const [head, tail] = [bytes.subarray(0, from), bytes.subarray(from + length)];
  const pieces = roll.pick([
    [head, [bytes[from] ^ 1], bytes.subarray(from + 1)],
    [head, [bytes[from] ^ 2], bytes.subarray(from + 1)],
    [head, noise, tail],
    [head, Array(length).fill(roll.pick([0, 255])), tail],
    [head, noise, bytes.subarray(from)],
    [head, tail],
    [head],
    [bytes, head],
  ]);
  return new Uint8Array(Buffer.concat(pieces.map((piece) => Buffer.from(piece))));
}
