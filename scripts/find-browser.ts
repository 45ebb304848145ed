import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from '@playwright/test';

const COMMANDS = ['chromium', 'google-chrome', 'google-chrome-stable', 'chromium-browser'];

function usualPlaces(): string[] {
  const { PATH = '', PROGRAMFILES, LOCALAPPDATA, 'PROGRAMFILES(X86)': X86 } = process.env;
  return [
    ...COMMANDS.flatMap((command) => PATH.split(delimiter).map((dir) => join(dir, command))),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    ...[PROGRAMFILES, X86, LOCALAPPDATA].flatMap((dir) =>
      dir ? [join(dir, 'Google', 'Chrome', 'Application', 'chrome.exe')] : [],
    ),
    chromium.executablePath(),
  ];
}

/** The Chrome or Chromium named by CHROME_PATH, or else the first one installed. */
export function findBrowser(): string | undefined {
  const chosen = process.env.CHROME_PATH;
  if (!chosen) return usualPlaces().find((path) => existsSync(path));
  if (!existsSync(chosen)) throw new Error(`CHROME_PATH names ${chosen}, which does not exist.`);
  return chosen;
}
