import { useQuery } from '@tanstack/react-query';

import { BOOK_FILE } from '../../db/openOnce';
import { hasOutgrownAndroidBackup } from '../../platform/androidBackup';
import { queryClient } from '../queries/client';
import { loadBackups } from './jobs';

/** No commit says when files change, so they are read each time that they are shown. */
const useFiles = <Value>(name: string, queryFn: () => Promise<Value>) =>
  useQuery({ queryKey: ['files', name], queryFn, staleTime: 0, gcTime: 0 }, queryClient);

/** Latest first. It needs no open book. */
export const useSafetyCopies = () =>
  useFiles('safetyCopies', async () => (await loadBackups()).describeCopies());

export const useHasOutgrownAndroidBackup = (): boolean =>
  useFiles('androidBackup', () => hasOutgrownAndroidBackup(BOOK_FILE)).data === true;
