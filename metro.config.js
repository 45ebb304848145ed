const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite ships SQLite to browsers as WebAssembly.
config.resolver.assetExts.push('wasm');

// Every checkout on a machine shares one cache, keyed by each file's relative path and content.
// These inputs also shape the output, so without them a build could get another's backend address.
const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = createHash('sha256')
  .update(JSON.stringify(inlined.sort()))
  .update(readFileSync(require.resolve('./babel.config.js')))
  .digest('hex');

module.exports = config;
