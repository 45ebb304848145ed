import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Past this, Android stops backing an app up, and tells nobody. */
const QUOTA_BYTES = 25 * 2 ** 20;

/** Measures what the backup rules include: these databases with their logs, and a whole folder. */
export async function hasOutgrownAndroidBackup(
  databases: string[],
  folderName: string,
): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const folder = new Directory(Paths.document, 'SQLite', folderName);
  const named = databases
    .flatMap((name) => [name, `${name}-wal`])
    .map((name) => new File(Paths.document, 'SQLite', name));
  const files = [...named, ...(folder.exists ? folder.list() : [])];
  return files.reduce((bytes, { size }) => bytes + (size ?? 0), 0) > QUOTA_BYTES;
}
