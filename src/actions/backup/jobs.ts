// Loaded as one file when a job begins: Metro moves what two lazy files share into the first load.
export { checkBackup, type Incoming, type IncomingBook } from './check';
export { keepDailyCopy } from './dailyCopy';
export { deleteAllData, deleteBook } from './deleteBooks';
export { describeCopies, type DescribedCopy } from './describeCopies';
export { importBackup, type Chosen } from './import';
export { keepCopy } from './keepCopy';
export { mergePlayers } from './merge';
export { packBooks, packCopy, send, type Outgoing } from './share';
export { upgradeBook } from './upgrade';
