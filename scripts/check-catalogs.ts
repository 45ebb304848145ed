import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createCompiledCatalog } from '@lingui/cli/api';
import { formatter } from '@lingui/format-po';

import { LANGUAGE_CODES } from '../src/text/languages';
import { updateCatalogs } from './catalogs';
import { fingerprint } from './fingerprint';
import { ROOT } from './tools';

const FOLDER = 'src/text/catalogs';
const FAULTS_LISTED = 30;

/** As Lingui compiles it: words, and values with the cases that they choose among. */
type Compiled = (string | [name: string, kind?: string, cases?: Record<string, Compiled>])[];

/** What a message needs: each value that it shows, and each that chooses its words. */
function valuesIn(message: Compiled, counted?: string): { name: string; isShown: boolean }[] {
  return message.flatMap((part) => {
    if (typeof part === 'string')
      return part === '#' && counted ? [{ name: counted, isShown: true }] : [];
    const [name, , cases] = part;
    if (!cases) return [{ name, isShown: true }];
    if (!cases.other) throw new Error(`{${name}} has no "other" case`);
    const inCases = Object.values(cases).filter(Array.isArray);
    return [{ name, isShown: false }, ...inCases.flatMap((words) => valuesIn(words, name))];
  });
}

function valuesOf(message: string) {
  const { source, errors } = createCompiledCatalog('en', { message }, { namespace: 'json' });
  if (errors[0]) throw errors[0].error;
  const values = valuesIn(JSON.parse(source).messages.message);
  const shown = values.filter(({ isShown }) => isShown).map(({ name }) => `{${name}}`);
  return { names: values.map(({ name }) => name), shown: [...new Set(shown)].sort().join(' ') };
}

function faultOf(english: string, translation: string | undefined): string | undefined {
  if (!translation) return 'is missing';
  if (/(?![0-9])\p{Nd}/u.test(translation)) return 'has digits other than 0 to 9';
  try {
    const [given, used] = [valuesOf(english), valuesOf(translation)];
    if (used.shown !== given.shown) return `shows [${used.shown}], not [${given.shown}]`;
    const unknown = used.names.find((name) => !given.names.includes(name));
    return unknown && `chooses by {${unknown}}, which it is not given`;
  } catch (error) {
    return `cannot be read (${String(error).split('\n')[0]})`;
  }
}

/** What is wrong in a .po file, a line for each message. */
export async function faultsIn(po: string): Promise<string[]> {
  const entries = await formatter().parse(po, { locale: null, sourceLocale: 'en', filename: '' });
  return Object.values(entries).flatMap(({ message = '', translation, obsolete, extra }) => {
    const isStale = obsolete || (extra as { flags: string[] }).flags.includes('fuzzy');
    const fault = isStale ? 'is stale' : faultOf(message, translation);
    return fault ? [`"${message}" ${fault}`] : [];
  });
}

/** A build by EAS bundles the catalogs as they were committed. */
export async function checkCatalogs(): Promise<void> {
  const committed = fingerprint([FOLDER]);
  updateCatalogs();
  const faults =
    fingerprint([FOLDER]) === committed
      ? []
      : ['The catalogs were behind the source. They are updated now: commit them.'];
  for (const language of LANGUAGE_CODES) {
    const found = await faultsIn(readFileSync(join(ROOT, FOLDER, `${language}.po`), 'utf8'));
    faults.push(...found.slice(0, FAULTS_LISTED).map((fault) => `${language}.po: ${fault}`));
    if (found.length > FAULTS_LISTED)
      faults.push(`${language}.po: and ${found.length - FAULTS_LISTED} more`);
  }
  if (faults.length > 0) throw new Error(faults.join('\n'));
}
