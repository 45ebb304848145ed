const { scripts } = require('./package.json');

// Knip does not look into the arguments of scripts/launch.js.
const launched = Object.values(scripts).flatMap(
  (command) => command.match(/\b(scripts|bench|test)\/\S+\.ts\b/g) ?? [],
);

/** @type {import('knip').KnipConfig} */
module.exports = {
  workspaces: {
    '.': {
      entry: [
        ...launched,
        'bench/*.ts',
        'bin/rummy-ledger.ts',
        // Reached only by path: from prepare.js, app.config.ts, esbuild and metro.config.js.
        'scripts/package.ts',
        'web/*.{ts,tsx}',
        'src/db/browser/fileSystem.ts',
        // Started as a worker or a process.
        'src/platform/fileWriter.ts',
        'test/sheets/limits.ts',
        'src/**/*.web.{ts,tsx}',
      ],
      // Named in e2e/support/fonts.conf.
      ignoreDependencies: [/^@expo-google-fonts\/noto-sans-/],
    },
    server: { entry: ['src/main.ts'] },
  },
};
