import { fingerprint } from './fingerprint';
import { runTool } from './tools';

/** Gathers the source's messages into the catalogs, and compiles those for the app. */
export function updateCatalogs(): void {
  runTool('lingui', ['extract', '--clean', '--overwrite', '--workers', '1']);
  runTool('lingui', ['compile', '--strict', '--typescript', '--workers', '1']);
}

/** A build by EAS bundles the catalogs as they were committed. */
export function checkCatalogs(): void {
  const committed = fingerprint(['src/text/catalogs']);
  updateCatalogs();
  if (fingerprint(['src/text/catalogs']) !== committed) {
    throw new Error('The catalogs were behind the source. They are updated now: commit them.');
  }
}
