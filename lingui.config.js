const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { defineConfig } = require('@lingui/cli');
const { formatter } = require('@lingui/format-po');

module.exports = defineConfig({
  sourceLocale: 'en',
  locales: readdirSync(join(__dirname, 'src/text/catalogs')).flatMap(
    (file) => file.match(/.+(?=\.po$)/) ?? [],
  ),
  catalogs: [
    {
      path: '<rootDir>/src/text/catalogs/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.*', '**/*.d.ts'],
    },
  ],
  format: formatter({ lineNumbers: false }),
});
