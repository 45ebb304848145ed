// "prepare" is the only script that npm runs both for a tarball and for an install from a git URL.
// It also runs after every install inside a checkout, where there is nothing to package.
const { lstatSync, mkdirSync, realpathSync, unlinkSync } = require('node:fs');
const { join } = require('node:path');

const { name } = require('../package.json');
const { launch } = require('./launch');

const { env } = process;
/** @param {string} path */
const isHere = (path) => realpathSync(path) === realpathSync(join(__dirname, '..'));

/**
 * For a git URL, npm first runs a second npm in a temporary clone. That one inherits --global and
 * links the clone where the package belongs, so the install would vanish along with the clone.
 */
function undoLinkToClone() {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const place = join(env.npm_config_global_prefix ?? '', modules, name);
  if (lstatSync(place, { throwIfNoEntry: false })?.isSymbolicLink() && isHere(place)) {
    unlinkSync(place);
    mkdirSync(place);
  }
}

const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global';
const isPacking = env.npm_command === 'pack' || env.npm_command === 'publish';

if (env._PACOTE_NO_PREPARE_) {
  if (isGlobal) undoLinkToClone();
} else if (isPacking || isGlobal || !isHere(env.npm_config_local_prefix ?? '.')) {
  launch(['--no-sqlite', 'scripts/package.ts']);
}
