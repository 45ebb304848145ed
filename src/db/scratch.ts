import { openDatabase, type Db } from './database';
import { openExpoDriver } from './expoDriver';

/** A database with no file. It is gone once it is closed, or the app is. */
export const openScratch = async (): Promise<Db> => openDatabase(await openExpoDriver(':memory:'));
