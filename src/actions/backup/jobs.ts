// Loaded as one file when a job begins: Metro moves what two lazy files share into the first load.
export { deleteAllData } from './deleteAllData';
export { makeBackup, type Exported } from './export';
export {
  checkChosen as checkBackup,
  importChosen as importBackup,
  type Chosen as Incoming,
} from './restore';
export { markAsSaved, shareBackup } from './share';
