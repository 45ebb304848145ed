import { ensureBrowser } from '../../scripts/browser';
import { freePort, runTool } from '../../scripts/tools';
import { buildWebIfChanged } from '../../scripts/web-build';

/** The tour, with every sheet and dialog in every language. */
export async function soakLanguages({ tours, jobs }) {
  await buildWebIfChanged();
  const counts = ['--repeat-each', String(tours), '--workers', String(jobs)];
  runTool('playwright', ['test', 'e2e/language-tour', ...counts], {
    CHROME_PATH: ensureBrowser(),
    E2E_PORT: process.env.E2E_PORT ?? (await freePort()),
    EVERY_LANGUAGE: '1',
  });
}
