import { startAudit } from '../audit/audit';
import type { Book, Counts } from '../records/collections';
import { upgradeFor } from '../upgrade/upgrade';
import { APP, type FailsAudit, type Progress, type StoredBook } from './format';
import { CLOSING } from './json';
import { toPages } from './pages';
import { zip } from './zip';

export interface Written {
  data: Uint8Array;
  createdAt: number;
  counts: Counts;
  /** Of the JSON inside. */
  size: number;
  /** Set on a rescue file, which import refuses. */
  problem: FailsAudit | null;
}

/**
 * Writes a book in the format that it has, a page to a line, and audits it as import will find it.
 * Each record passed its schema when it was stored.
 */
export async function writeFile(
  { format, counts, parts }: StoredBook,
  createdAt: number,
  progress: Progress,
): Promise<Written> {
  const upgrade = await upgradeFor(format, parts, progress);
  const auditor = startAudit();
  let size = 0;
  function encode(text: string) {
    const bytes = new TextEncoder().encode(text);
    size += bytes.length;
    return bytes;
  }

  async function* json() {
    const head = JSON.stringify({ app: APP, format, createdAt, counts, pages: [] });
    yield encode(head.slice(0, -CLOSING.length));
    let place = 0;
    let separator = '\n';
    for await (const part of parts(progress)) {
      auditor.check(upgrade(part, place) as Book);
      const lines = toPages(part, place).map((page) => JSON.stringify(page));
      if (lines.length > 0) {
        yield encode(separator + lines.join(',\n'));
        separator = ',\n';
      }
      place += 1;
    }
    yield encode(`\n${CLOSING}\n`);
  }

  const data = await zip(json());
  const finding = auditor.finish();
  return { data, createdAt, counts, size, problem: finding && { code: 'failsAudit', ...finding } };
}
