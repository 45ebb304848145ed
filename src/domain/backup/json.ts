import { concat } from '../bytes';
import { orRefuse, quietly, RefusedError, type Progress, type Stream } from './format';
import { isZip, unzip } from './zip';

/** How the app's own layout ends its first line, and what its last line holds. */
const OPENING = '"pages":[';
export const CLOSING = ']}';

const LINE_FEED = 0x0a;
const SNIFFED_BYTES = 1024;
const CHUNK_BYTES = 64 * 1024;

type Content = Stream<Uint8Array>;

/** A file's object, and apart from it the pages, which can be read any number of times. */
export interface Json {
  head: unknown;
  pages: Stream<unknown>;
}

async function firstOf(chunks: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
  for await (const chunk of chunks) return chunk;
  return new Uint8Array();
}

async function allOf(chunks: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
  const all: Uint8Array[] = [];
  for await (const chunk of chunks) all.push(chunk);
  return concat(all);
}

async function* chunksOf(bytes: Uint8Array, progress: Progress) {
  for (let from = 0; from < bytes.length; from += CHUNK_BYTES) {
    await progress(from / bytes.length);
    yield bytes.subarray(from, from + CHUNK_BYTES);
  }
}

/** The text of a backup that is bare, zipped, or zipped again. It may inflate to `limit` bytes. */
export async function contentOf(
  file: Uint8Array,
  limit: number,
  progress: Progress,
): Promise<Content> {
  if (!isZip(file)) return (reading) => chunksOf(file, reading);
  const content = await unzip(file, limit);
  const isZippedAgain = isZip(await firstOf(content(quietly)));
  return isZippedAgain ? unzip(await allOf(content(progress)), limit) : content;
}

/** Drops a byte-order mark, and throws on bytes that are not UTF-8. */
const newDecoder = () => new TextDecoder('utf-8', { fatal: true });
const lineDecoder = newDecoder();

const parse = (text: string): unknown => orRefuse('jsonDamaged', () => JSON.parse(text));

async function* linesOf(chunks: AsyncIterable<Uint8Array>) {
  const begun: Uint8Array[] = [];
  for await (const chunk of chunks) {
    let from = 0;
    for (let end; (end = chunk.indexOf(LINE_FEED, from) + 1) > 0; from = end) {
      const rest = chunk.subarray(from, end);
      yield begun.length > 0 ? concat([...begun.splice(0), rest]) : rest;
    }
    if (from < chunk.length) begun.push(chunk.subarray(from));
  }
  if (begun.length > 0) yield concat(begun);
}

const textOf = (line: Uint8Array) => orRefuse('jsonDamaged', () => lineDecoder.decode(line).trim());

async function* pagesByLine(chunks: AsyncIterable<Uint8Array>) {
  let awaited: 'head' | 'pages' | 'nothing' = 'head';
  for await (const line of linesOf(chunks)) {
    const text = textOf(line);
    if (awaited === 'nothing') throw new RefusedError({ code: 'jsonDamaged' });
    if (awaited === 'head') awaited = 'pages';
    else if (text === CLOSING) awaited = 'nothing';
    else yield parse(text.endsWith(',') ? text.slice(0, -1) : text);
  }
  if (awaited !== 'nothing') throw new RefusedError({ code: 'jsonDamaged' });
}

/** Reads the app's own layout a page at a time, and refuses any other as soon as that shows. */
export async function readByLine(content: Content, progress: Progress): Promise<Json> {
  const head = textOf(await firstOf(linesOf(content(progress))));
  if (!head.endsWith(OPENING)) throw new RefusedError({ code: 'jsonDamaged' });
  return { head: parse(head + CLOSING), pages: (reading) => pagesByLine(content(reading)) };
}

/** Reads any layout, at the cost of holding it all. */
export async function readWhole(content: Content, progress: Progress): Promise<Json> {
  const bytes = await allOf(content(progress));
  const start = new TextDecoder().decode(bytes.subarray(0, SNIFFED_BYTES));
  // UTF-16 puts a zero beside the opening brace.
  if (/^\ufffd{0,2}\0?\{\0/.test(start)) throw new RefusedError({ code: 'notUtf8' });
  if (!/^\s*\{/.test(start)) throw new RefusedError({ code: 'notABackup' });

  // As a stream, so that a file cut in the middle of a letter counts as incomplete.
  const head = parse(orRefuse('notUtf8', () => newDecoder().decode(bytes, { stream: true })));
  return {
    head,
    async *pages(reading) {
      const { pages } = head as { pages: unknown[] };
      for (const [place, page] of pages.entries()) {
        await reading(place / pages.length);
        yield page;
      }
    },
  };
}
