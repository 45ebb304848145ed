import type { SharedFile } from '../domain/sharedFile';
import { shareFile } from '../platform/sharing';
import { store } from './session/book';
import { isSampleAtom } from './session/sample';

/** The sample's files say so in their names, which leaves their columns as a real book's are. */
export const fileName = (name: string, extension: string): string =>
  `${store.get(isSampleAtom) ? 'sample-' : ''}${name}.${extension}`;

export const shareCsv = (name: string, data: SharedFile['data']): Promise<void> =>
  shareFile({ name: fileName(name, 'csv'), mimeType: 'text/csv', data });
