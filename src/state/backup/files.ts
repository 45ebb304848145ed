import { useQuery } from '@tanstack/react-query';

import { BOOKS_FOLDER, DEVICE_FILE, FIRST_FILE } from '../../db/fileNames';
import { hasOutgrownAndroidBackup } from '../../platform/androidBackup';
import { queryClient } from '../queries/client';
import { useBooks } from '../session/device';
import { loadBackups } from './jobs';

/** No commit says when files change, so they are read each time that they are shown. */
const useFiles = <Value>(name: string, queryFn: () => Promise<Value>) =>
  useQuery({ queryKey: ['files', name], queryFn, staleTime: 0, gcTime: 0 }, queryClient);

/** Latest first. It needs no open book. */
export function useSafetyCopies() {
  const books = useBooks();
  return useFiles('safetyCopies', async () => (await loadBackups()).describeCopies(books));
}

export const useHasOutgrownAndroidBackup = (): boolean =>
  useFiles('androidBackup', () => hasOutgrownAndroidBackup([FIRST_FILE, DEVICE_FILE], BOOKS_FOLDER))
    .data === true;
