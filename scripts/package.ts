import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { main, ROOT } from './tools';
import { buildWebIfChanged } from './web-build';

const OUT = join(ROOT, 'build');

function licenceOf(folder: string): string {
  const file = readdirSync(join(ROOT, folder)).find((name) => /^licen[cs]e/i.test(name));
  const { name, license, author } = JSON.parse(
    readFileSync(join(ROOT, folder, 'package.json'), 'utf8'),
  );
  const text = file ? readFileSync(join(ROOT, folder, file), 'utf8') : `${license}, ${author.name}`;
  return `${name}\n\n${text}`;
}

// The command is one file with its server inside, because npm loses a package's dependencies in a
// global install from a git URL.
main(async () => {
  await buildWebIfChanged();
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['bin/rummy-ledger.ts'],
    outdir: OUT,
    bundle: true,
    platform: 'node',
    target: 'node20',
    metafile: true,
  });
  const bundled = Object.keys(metafile.inputs).flatMap(
    (path) => path.match(/^node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? [],
  );
  writeFileSync(join(OUT, 'NOTICES.txt'), [...new Set(bundled)].map(licenceOf).join('\n\n'));
});
