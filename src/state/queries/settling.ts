import { readSettling } from '../../db/queries/settling';
import { defineRead, useRead } from './useRead';

const settling = defineRead({ run: (db) => db.snapshot(() => readSettling(db)) });

export const useSettling = () => useRead(settling);
