import { previewUndo } from '../../actions/sheets/undo';
import { readBalances } from '../../db/queries/booked';
import { readHeld, readSheetImports } from '../../db/queries/sheetImports';
import { now } from '../../platform/clock';
import { newId } from '../../platform/ids';
import { defineRead, useRead } from './useRead';

const sheetImports = defineRead({ run: readSheetImports });

/** The oldest first. */
export const useSheetImports = () => useRead(sheetImports);

const bookAsItStands = defineRead({
  async run(db) {
    const [held, position, imports] = await Promise.all([
      readHeld(db),
      readBalances(db),
      readSheetImports(db),
    ]);
    return { held, position, earlier: imports.flatMap(({ people }) => people) };
  },
});

/** All that the preview of an import needs to know of the open book. */
export const useBookAsItStands = () => useRead(bookAsItStands);

const undoPreview = defineRead({
  run: (db, importId: string) => previewUndo({ db, now, newId }, importId),
});

export const useUndoPreview = (importId: string) => useRead(undoPreview, importId);
