// The simulated store's memory. Like a real store's, it lies outside the app's databases.
import { File, Paths } from 'expo-file-system';

const file = () => new File(Paths.document, 'simulated-store');

/** When what it has sold runs out, or 0. */
export const readPaidUntil = (): number => (file().exists && Number(file().textSync())) || 0;

export const writePaidUntil = (time: number): void => file().write(String(time));
