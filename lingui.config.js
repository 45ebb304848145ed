const { defineConfig } = require('@lingui/cli');
const { formatter } = require('@lingui/format-po');

module.exports = defineConfig({
  sourceLocale: 'en',
  locales: ['en'],
  catalogs: [
    {
      path: '<rootDir>/src/text/catalogs/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.*', '**/*.d.ts'],
    },
  ],
  format: formatter({ lineNumbers: false }),
});
