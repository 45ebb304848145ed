import { accept, refuse, type Result } from '../result';
import type { BackupRefusal, Progress } from './format';

/** How the app's own layout ends its first line, and what its last line holds. */
const OPENING = '"pages":[';
export const CLOSING = ']}';

const LINE_FEED = 0x0a;
const SNIFFED_BYTES = 1024;

/** Drops a byte-order mark, and throws on bytes that are not UTF-8. */
const decode = (bytes: Uint8Array, options?: { stream: boolean }) =>
  new TextDecoder('utf-8', { fatal: true }).decode(bytes, options);

/** Parses the app's own layout a page at a time. Gives undefined, or throws, for any other. */
async function parseByLine(bytes: Uint8Array, progress: Progress): Promise<object | undefined> {
  let from = 0;
  function nextLine() {
    const end = bytes.indexOf(LINE_FEED, from) + 1 || bytes.length;
    const line = decode(bytes.subarray(from, end)).trim();
    from = end;
    return line;
  }

  const head = nextLine();
  if (!head.endsWith(OPENING)) return undefined;
  const pages: unknown[] = [];
  for (let line = nextLine(); line !== CLOSING; line = nextLine()) {
    pages.push(JSON.parse(line.endsWith(',') ? line.slice(0, -1) : line));
    await progress(from / bytes.length);
  }
  return from === bytes.length ? { ...JSON.parse(head + CLOSING), pages } : undefined;
}

/** The object that a file holds, however it has been laid out. */
export async function parseJson(
  bytes: Uint8Array,
  progress: Progress,
): Promise<Result<unknown, BackupRefusal>> {
  const start = new TextDecoder().decode(bytes.subarray(0, SNIFFED_BYTES));
  // UTF-16 puts a zero beside the opening brace.
  if (/^\ufffd{0,2}\0?\{\0/.test(start)) return refuse({ code: 'notUtf8' });
  if (!/^\s*\{/.test(start)) return refuse({ code: 'notABackup' });

  const byLine = await parseByLine(bytes, progress).catch(() => undefined);
  let text: string | undefined;
  try {
    // As a stream, so that a file cut in the middle of a letter counts as incomplete.
    return accept(byLine ?? JSON.parse((text = decode(bytes, { stream: true }))));
  } catch {
    return refuse({ code: text === undefined ? 'notUtf8' : 'jsonDamaged' });
  }
}
