import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { updateCatalogs } from './catalogs';
import { fingerprint, isStamped } from './fingerprint';
import { main, ROOT, runTool } from './tools';

/** Generates android/ or ios/ afresh if the app config or a dependency has changed. */
function generateProject(platform: string): void {
  const stamp = join(ROOT, platform, '.config-id');
  const id = fingerprint(['scripts/android-backup.js']);
  if (isStamped(stamp, id)) return;

  const manifest = join(ROOT, 'package.json');
  const before = readFileSync(manifest);
  try {
    runTool('expo', ['prebuild', '--platform', platform, '--no-install']);
  } finally {
    // Prebuild copies Expo and React Native into "dependencies", where everyone who installs the
    // rummy-ledger command would have to download them.
    writeFileSync(manifest, before);
  }
  writeFileSync(stamp, id);
}

main(() => {
  const [platform = '', ...args] = process.argv.slice(2);
  if (platform === 'ios' && process.platform !== 'darwin') {
    throw new Error('An iOS build needs a Mac with Xcode, or EAS Build: see docs/install.md.');
  }
  updateCatalogs();
  generateProject(platform);
  runTool('expo', [`run:${platform}`, ...args]);
});
