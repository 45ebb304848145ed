// Installs what is missing, then runs a TypeScript script. This file runs on a fresh clone, so it
// is plain JavaScript and uses nothing but Node.
//
//   node scripts/launch.js [--no-sqlite] <script> [arguments]
const { spawn, spawnSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const ROOT = join(__dirname, '..');

/** @param {string} path */
const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), 'utf8'));

/**
 * @param {string} message
 * @returns {never}
 */
function stop(message) {
  console.error(message);
  process.exit(1);
}

function checkNode() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    stop(`This needs Node.js ${oldest} or newer, and this is ${process.versions.node}.`);
  }
}

/**
 * @param {string} command
 * @param {string} advice
 */
function npm(command, advice) {
  // An npm that is installing this package passes its own target down in the environment.
  const line = `npm ${command} --global=false --prefix . --no-audit --no-fund`;
  // Through a shell, because npm is a batch file on Windows. Stdout is left to the script.
  const { status } = spawnSync(line, { cwd: ROOT, shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) stop(`"npm ${command}" failed. ${advice}`);
}

/** npm records a finished install in a lock file of its own, which must agree with the project's. */
function isInstalled() {
  if (!existsSync(join(ROOT, 'node_modules/.package-lock.json'))) return false;
  const installed = readJson('node_modules/.package-lock.json').packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional }]) =>
      path === '' ||
      (optional && !installed[path]) ||
      (installed[path]?.version === version && existsSync(join(ROOT, path))),
  );
}

/** False also when it was compiled for another version of Node. */
function sqliteLoads() {
  const probe = "new (require('better-sqlite3'))(':memory:')";
  return spawnSync(process.execPath, ['-e', probe], { cwd: ROOT }).status === 0;
}

/** @param {boolean} withSqlite */
function install(withSqlite) {
  if (!isInstalled()) {
    console.error('Installing dependencies...');
    const command = existsSync(join(ROOT, 'node_modules')) ? 'install --no-save' : 'ci';
    // Only the tests' SQLite needs its install script, and that may take a compiler and minutes.
    npm(`${command} --include=dev --ignore-scripts`, 'Check the network and try again.');
  }
  if (withSqlite && !sqliteLoads()) {
    console.error('Building better-sqlite3, which can take a few minutes...');
    npm('rebuild better-sqlite3', 'With no prebuilt copy it needs Python and a C++ compiler.');
  }
}

/** @param {string[]} args */
function launch(args) {
  const withSqlite = args[0] !== '--no-sqlite';
  checkNode();
  install(withSqlite);

  const script = spawn(process.execPath, ['--import', 'tsx', ...args.slice(withSqlite ? 0 : 1)], {
    cwd: ROOT,
    stdio: 'inherit',
  });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => script.kill(signal));
  }
  // A signal sent to npm alone stops at its shell, and would leave the server holding the port.
  const { ppid } = process;
  setInterval(() => process.ppid !== ppid && script.kill(), 500);
  script.on('exit', (code) => process.exit(code ?? 1));
}

module.exports = { launch };
if (require.main === module) launch(process.argv.slice(2));
