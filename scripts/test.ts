import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { ensureBrowser } from './browser';
import { checkCatalogs } from './check-catalogs';
import { filesAt, freePort, main, OFFLINE, runTool } from './tools';
import { buildWebIfChanged } from './web-build';

interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

interface Step {
  name: string;
  /** Throws if the step fails. */
  run: () => unknown;
  /** A test runner's own counts. Any other step counts as one check. */
  count?: () => Tally | undefined;
}

const WORKERS = String(Math.min(availableParallelism(), 4));
const scratch = mkdtempSync(join(tmpdir(), 'rummy-test-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

/** Undefined when the runner stopped before it could write its report. */
const readReport = (file: string) =>
  existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined;

function jest(...projects: string[]): Step {
  const file = join(scratch, `jest-${projects.join('-')}.json`);
  const args = ['--maxWorkers', WORKERS, '--json', '--outputFile', file];
  return {
    name: `Jest: ${projects.join(', ')}`,
    run: () => runTool('jest', [...args, '--selectProjects', ...projects], OFFLINE),
    count() {
      const report = readReport(file);
      return (
        report && {
          passed: report.numPassedTests,
          failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
          skipped: report.numPendingTests + report.numTodoTests,
        }
      );
    },
  };
}

/** `build` gives the folder to serve. */
function playwright(name: string, build: () => Promise<string>, ...args: string[]): Step {
  const file = join(scratch, `${name}.json`);
  return {
    name: `Playwright on ${name}`,
    async run() {
      const browser = ensureBrowser();
      runTool('playwright', ['test', '--workers', WORKERS, '--reporter', 'list,json', ...args], {
        E2E_BUILD: await build(),
        CHROME_PATH: browser,
        E2E_PORT: process.env.E2E_PORT ?? (await freePort()),
        PLAYWRIGHT_JSON_OUTPUT_NAME: file,
      });
    },
    count() {
      const stats = readReport(file)?.stats;
      return stats && { passed: stats.expected, failed: stats.unexpected, skipped: stats.skipped };
    },
  };
}

async function shippedBuild() {
  await buildWebIfChanged();
  return 'dist';
}

async function buildWithoutStandIns() {
  const folder = join(scratch, 'web');
  runTool('expo', ['export', '--platform', 'web', '--output-dir', folder], {
    ...OFFLINE,
    PHONE_LIBRARIES: '1',
  });
  if (
    !filesAt(join(folder, '_expo')).some((file) =>
      readFileSync(file, 'utf8').includes('unistyles-web'),
    )
  ) {
    throw new Error('The build without stand-ins does not hold the real Unistyles.');
  }
  return folder;
}

function phoneBundle(platform: string): Step {
  // Hermes ships no compiler for Linux on Arm.
  const compiles = process.platform !== 'linux' || process.arch === 'x64';
  const folder = join(scratch, platform);
  const args = ['export', '--platform', platform, '--output-dir', folder];
  return {
    name: compiles
      ? `Hermes bundle: ${platform}`
      : `Bundle: ${platform} (no bytecode, as Hermes has no compiler for this machine)`,
    run() {
      runTool('expo', compiles ? args : [...args, '--no-bytecode'], OFFLINE);
      if (!filesAt(folder).some((file) => file.endsWith(compiles ? '.hbc' : '.js'))) {
        throw new Error(`The export for ${platform} holds no bundle.`);
      }
    },
  };
}

const tool = (name: string, ...args: string[]): Step => ({
  name: [name, ...args].join(' '),
  run: () => runTool(name, args, OFFLINE),
});

const QUICK = [
  { name: 'Catalogs', run: checkCatalogs },
  tool('prettier', '--check', '.'),
  tool('eslint', '--max-warnings', '0'),
  ...['.', 'server', 'tsconfig.tools.json'].map((project) => tool('tsc', '--project', project)),
  jest('node'),
];
const SLOW = [
  tool('knip'),
  jest('ios', 'android'),
  playwright('the browser build', shippedBuild),
  playwright('the phones’ libraries', buildWithoutStandIns, '--grep', '@phone-libraries'),
  jest('tooling'),
  phoneBundle('android'),
  phoneBundle('ios'),
];

async function runStep({ name, run, count }: Step): Promise<Tally> {
  console.log(`\n=== ${name}`);
  try {
    await run();
    return count?.() ?? { passed: 1, failed: 0, skipped: 0 };
  } catch (error) {
    console.error(String(error));
    const tally = count?.() ?? { passed: 0, failed: 0, skipped: 0 };
    return { ...tally, failed: Math.max(tally.failed, 1) };
  }
}

const describe = ({ passed, failed, skipped }: Tally) =>
  `${passed} passed, ${failed} failed${skipped > 0 ? `, ${skipped} skipped` : ''}`;

main(async () => {
  const { quick } = parseArgs({ options: { quick: { type: 'boolean' } } }).values;
  const total: Tally = { passed: 0, failed: 0, skipped: 0 };
  const summary: string[] = [];

  // Every step runs even after a failure, so that one run shows everything that is wrong.
  for (const step of quick ? QUICK : [...QUICK, ...SLOW]) {
    const started = Date.now();
    const tally = await runStep(step);
    const seconds = Math.round((Date.now() - started) / 1000);
    summary.push(
      `${tally.failed ? 'FAIL' : 'ok  '} ${step.name} (${describe(tally)}, ${seconds} s)`,
    );
    total.passed += tally.passed;
    total.failed += tally.failed;
    total.skipped += tally.skipped;
  }

  console.log(`\n${summary.join('\n')}\n\n${describe(total)}`);
  if (total.failed > 0) process.exitCode = 1;
});
