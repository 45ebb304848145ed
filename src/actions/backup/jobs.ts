// Loaded as one file when a job begins: Metro moves what two lazy files share into the first load.
export { deleteAllData } from './deleteAllData';
export { makeBackup, type Exported } from './export';
export { checkBackup, importBackup, type Incoming } from './import';
export { markAsSaved, shareBackup } from './share';
