import {
  copyFileSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { updateCatalogs } from './catalogs';
import { fingerprint, isStamped } from './fingerprint';
import { SPLASH, svgOf } from './mark';
import { writeServiceWorker } from './service-worker';
import { filesAt, OFFLINE, ROOT, runTool } from './tools';

const DIST = join(ROOT, 'dist');
const STAMP = join(DIST, 'build-id.txt');
const SOURCES = [
  ...['index.ts', 'src', 'public', 'web'],
  ...['babel.config.js', 'metro.config.js'],
  ...['scripts/web-build.ts', 'scripts/service-worker.ts', 'scripts/mark.ts'],
];
const BUNDLES = '_expo/static/js/web';
const COMPRESSIBLE = /\.(js|css|html|wasm|ttf|svg|webmanifest)$/;

function edit(file: string, change: (text: string) => string): void {
  writeFileSync(file, change(readFileSync(file, 'utf8')));
}

/** Several hosts leave out of an upload any folder called node_modules, here the fonts and SQLite. */
function renameVendorAssets(): void {
  const folder = join(DIST, 'assets', 'node_modules');
  if (filesAt(folder).length === 0) return;
  renameSync(folder, join(DIST, 'assets', 'vendor'));
  for (const bundle of filesAt(join(DIST, '_expo'))) {
    edit(bundle, (code) => code.replaceAll('/assets/node_modules/', '/assets/vendor/'));
  }
}

/** Fills in what public/index.html leaves to the build. */
function completePage(html: string): string {
  const base = process.env.BASE_PATH ?? '';
  const worker = readdirSync(join(DIST, BUNDLES)).find((name) => name.startsWith('worker-'));
  if (!worker) throw new Error('The build has no worker for SQLite.');
  return html
    .replace(/(?<=["'])\/(?=icons\/|manifest|sw\.js)/g, `${base}/`)
    .replace('data-worker=""', `data-worker="${base}/${BUNDLES}/${worker}"`)
    .replace('<!-- scripts/mark.ts -->', svgOf(SPLASH));
}

export async function buildWeb(): Promise<void> {
  updateCatalogs();
  const id = fingerprint(SOURCES);
  runTool('expo', ['export', '--platform', 'web'], OFFLINE);
  rmSync(join(DIST, 'metadata.json'));
  renameVendorAssets();

  const page = join(DIST, 'index.html');
  edit(page, completePage);
  await writeServiceWorker(DIST, id);

  // Hosts with no rewrite rule answer an address such as /ledger with 404.html.
  copyFileSync(page, join(DIST, '404.html'));
  // Without this, GitHub Pages hides _expo/.
  writeFileSync(join(DIST, '.nojekyll'), '');
  for (const file of filesAt(DIST).filter((path) => COMPRESSIBLE.test(path))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
  // Last, so that an interrupted build is never taken for a finished one.
  writeFileSync(STAMP, id);
}

export async function buildWebIfChanged(): Promise<void> {
  if (!isStamped(STAMP, fingerprint(SOURCES))) await buildWeb();
}
