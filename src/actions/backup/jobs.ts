// Loaded as one file when a job begins: Metro moves what two lazy files share into the first load.
export { keepDailyCopy } from './dailyCopy';
export { deleteAllData } from './deleteAllData';
export { describeCopies } from './describeCopies';
export { mergePlayers } from './merge';
export { checkChosen, importChosen, type Chosen } from './restore';
export { packBook, packCopy, send, type Outgoing } from './share';
export { upgradeBook } from './upgrade';
