import { useQuery } from '@tanstack/react-query';

import { readPlayers } from '../../db/queries/people';
import { readSummary } from '../../db/queries/summary';
import type { ListedBook } from '../../domain/books/device';
import { useActionContext } from '../session/book';
import { useBooks } from '../session/device';
import { queryClient } from './client';
import { defineRead, useRead } from './useRead';

const summaryRead = defineRead({ run: readSummary });

/** Every book. The list knows the open one only as it was when last closed, so that one is read. */
export function useListedBooks(): ListedBook[] | undefined {
  const { bookId } = useActionContext();
  const books = useBooks();
  const summary = useRead(summaryRead);
  return summary && books.map((book) => (book.id === bookId ? { ...book, summary } : book));
}

/** Of a book that is not open, and so are read each time that they are shown. */
export function usePlayersOf(bookId: string) {
  const { shelf } = useActionContext();
  const queryFn = () => shelf.visit(bookId, readPlayers);
  return useQuery(
    { queryKey: ['playersOf', bookId], queryFn, staleTime: 0, gcTime: 0 },
    queryClient,
  );
}
