import { createBook } from '../../actions/books';
import type { DeviceContext } from '../../actions/context';
import { addAfterCopy, addResults, type Importing } from '../../actions/sheets/add';
import { begin, jobAtom } from '../backup/running';
import { store } from '../session/book';
import { useAction } from '../useAction';

export interface NewBook {
  name: string;
  currency: string;
}

/** As `useAction`, while the app's root shows the job's progress. */
export const useImportResults = (importing: Importing, book: NewBook | null) =>
  useAction(async (context: DeviceContext, id: string) => {
    const progress = begin('adding');
    try {
      if (!book) return await addAfterCopy(context, importing, progress);
      return await createBook(context, { id, ...book }, async (fresh) => {
        await addResults(fresh, importing, progress);
      });
    } finally {
      store.set(jobAtom, null);
    }
  });
