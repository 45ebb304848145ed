import type { SharedFile } from '../domain/sharedFile';
import { shareFile } from '../platform/sharing';
import { store } from './session/book';
import { isSampleAtom } from './session/sample';

/** The sample's files say so in their names, which leaves their columns as a real book's are. */
export function shareCsv(name: string, data: SharedFile['data']): Promise<void> {
  const mark = store.get(isSampleAtom) ? 'sample-' : '';
  return shareFile({ name: `${mark}${name}.csv`, mimeType: 'text/csv', data });
}
