import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Past this, Android stops backing an app up, and tells nobody. */
const QUOTA_BYTES = 25 * 2 ** 20;

/** Measures what the backup rules include: the database and its write-ahead log. */
export async function hasOutgrownAndroidBackup(database: string): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const sizeOf = (name: string) => new File(Paths.document, 'SQLite', name).size;
  return sizeOf(database) + sizeOf(`${database}-wal`) > QUOTA_BYTES;
}
