import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const DOMAIN = path.resolve(__dirname, '../../src/domain');

const importsOf = (file) =>
  ts
    .preProcessFile(readFileSync(path.join(DOMAIN, file), 'utf8'))
    .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
    .map(({ fileName }) => path.join(path.dirname(file), fileName))
    .map((name) =>
      existsSync(path.join(DOMAIN, `${name}.ts`)) ? `${name}.ts` : path.join(name, 'index.ts'),
    );

// ESLint's import/no-cycle skips `import type`.
test('the domain has no cycle of imports, not even of types', () => {
  const cycles = [];
  const seen = new Set();
  function visit(file, trail) {
    if (trail.includes(file)) cycles.push([...trail.slice(trail.indexOf(file)), file].join(' → '));
    if (seen.has(file)) return;
    seen.add(file);
    for (const next of importsOf(file)) visit(next, [...trail, file]);
  }
  for (const file of readdirSync(DOMAIN, { recursive: true, encoding: 'utf8' })) {
    if (/(?<!\.test)\.ts$/.test(file)) visit(file, []);
  }
  expect(seen).toContain('refusal.ts');
  expect(cycles).toEqual([]);
});
