import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { filesAt, ROOT } from './tools';

const EVERY_BUILD = [
  ...['app.config.ts', 'assets', 'package.json', 'package-lock.json'],
  ...['.env', '.env.local', '.env.production', '.env.production.local'],
];
const SETTING = /^(EXPO_PUBLIC_.*|APP_VARIANT|BASE_PATH)$/;
const TEST = /\.test\.tsx?$/;

/** A hash that changes with the app config, dependencies, build settings or any of `sources`. */
export function fingerprint(sources: string[] = []): string {
  const settings = Object.entries(process.env).filter(([name]) => SETTING.test(name));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  for (const file of [...EVERY_BUILD, ...sources].flatMap((path) => filesAt(join(ROOT, path)))) {
    if (!TEST.test(file)) hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

export const isStamped = (file: string, id: string): boolean =>
  existsSync(file) && readFileSync(file, 'utf8') === id;
