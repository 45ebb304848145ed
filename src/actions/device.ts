import type { Theme } from '../domain/books/device';
import { accept } from '../domain/result';
import type { DeviceAction } from './context';

export const setTheme: DeviceAction<{ theme: Theme }> = ({ shelf }, { theme }) =>
  shelf.device.change(() => ({ theme })).then(accept);
