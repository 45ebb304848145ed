// ESLint's import/no-cycle walks the whole graph again for each file, and skips `import type`.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

import ts from 'typescript';

import { filesAt, ROOT } from '../scripts/tools';

const FOLDERS = [
  'bench',
  'bin',
  'e2e',
  'scripts',
  'server/src',
  'server/test',
  'src',
  'test',
  'web',
];
const PHONE = ['', '.ts', '.tsx', '.js', '/index.ts', '/index.tsx'];
const BROWSER = ['.web.ts', '.web.tsx', ...PHONE];
const ONLY_TYPES = /^(import|export) (type [^;=]*|{(\s*type [^,}]+,?)+\s*}) from '.*';$/gm;

const sourcesAt = (...paths) =>
  Object.fromEntries(
    paths
      .flatMap((path) => filesAt(join(ROOT, path)))
      .filter((file) => /\.(tsx?|js)$/.test(file))
      .map((file) => [relative(ROOT, file), readFileSync(file, 'utf8')]),
  );

function cyclesIn(sources, endings, { withTypes = false } = {}) {
  const importsOf = (file) =>
    ts
      .preProcessFile(withTypes ? sources[file] : sources[file].replace(ONLY_TYPES, ''))
      .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
      .map(({ fileName }) => endings.map((ending) => join(dirname(file), fileName + ending)))
      .flatMap((candidates) => candidates.find((name) => name in sources) ?? []);

  const cycles = [];
  const seen = new Set();
  function visit(file, trail) {
    if (trail.includes(file)) cycles.push([...trail.slice(trail.indexOf(file)), file].join(' → '));
    if (seen.has(file)) return;
    seen.add(file);
    for (const next of importsOf(file)) visit(next, [...trail, file]);
  }
  for (const file of Object.keys(sources)) visit(file, []);
  expect(seen.size).toBeGreaterThan(1);
  return cycles;
}

test.each([
  ["import { b, type B } from './b';", 1],
  ["export * from './b';", 1],
  ["const load = () => import('./b');", 1],
  ["import type { B } from './b';", 0],
  ["import { type B, type C } from './b';", 0],
])('`%s` closes %i cycle at run time', (code, count) => {
  const sources = { 'a.ts': code, 'b.web.tsx': "import './a';" };
  expect(cyclesIn(sources, BROWSER)).toHaveLength(count);
  expect(cyclesIn(sources, BROWSER, { withTypes: true })).toEqual(['a.ts → b.web.tsx → a.ts']);
});

test('the project has no cycle of imports, on a phone or in a browser', () => {
  const inRoot = readdirSync(ROOT).filter((name) => /\.[jt]s$/.test(name));
  const sources = sourcesAt(...inRoot, ...FOLDERS);
  expect([...cyclesIn(sources, PHONE), ...cyclesIn(sources, BROWSER)]).toEqual([]);
});

test('the domain has none, not even of types', () => {
  expect(cyclesIn(sourcesAt('src/domain'), PHONE, { withTypes: true })).toEqual([]);
});
