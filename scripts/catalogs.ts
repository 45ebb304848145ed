import { runTool } from './tools';

/** Gathers the source's messages into the catalogs, and compiles those with English for any gap. */
export function updateCatalogs(): void {
  runTool('lingui', ['extract', '--clean', '--overwrite', '--workers', '1']);
  runTool('lingui', ['compile', '--typescript', '--workers', '1']);
}
