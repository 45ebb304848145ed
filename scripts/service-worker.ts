import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { ROOT } from './tools';

const integrityOf = (file: string) =>
  `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`;

/** Writes the sw.js that stores the build in `folder`. No file of the app may change after this. */
export async function writeServiceWorker(folder: string, id: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
    maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
  });
  // A warning means that a file was left out, and the app would break offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  const files = manifestEntries.map((entry) => ({
    ...entry,
    integrity: integrityOf(join(folder, entry.url)),
  }));
  await build({
    entryPoints: [join(ROOT, 'web', 'service-worker.ts')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { BUILD_ID: JSON.stringify(id), BUILD_FILES: JSON.stringify(files) },
  });
}
