import type { Theme } from '../domain/books/device';
import { accept, type Result } from '../domain/result';
import type { DeviceContext } from './context';

export const setTheme = (
  { shelf }: DeviceContext,
  { theme }: { theme: Theme },
): Promise<Result<void>> => shelf.device.change(() => ({ theme })).then(accept);
