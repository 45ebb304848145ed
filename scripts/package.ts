import { join } from 'node:path';

import { build } from 'esbuild';

import { main, ROOT } from './tools';
import { buildWebIfChanged } from './web-build';

main(async () => {
  await buildWebIfChanged();
  await build({
    entryPoints: [join(ROOT, 'bin', 'rummy-ledger.ts')],
    outdir: join(ROOT, 'build'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
  });
});
