// "prepare" is the only script that npm runs both for a tarball and for an install from a git URL.
// It also runs after every install inside a checkout, where there is nothing to package.
const { realpathSync } = require('node:fs');
const { join } = require('node:path');

const { launch } = require('./launch');

const { npm_command: command, npm_config_local_prefix: project = '.' } = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isInCheckout = realpathSync(project) === realpathSync(join(__dirname, '..'));

if (isPacking || !isInCheckout) launch(['--no-sqlite', 'scripts/package.ts']);
