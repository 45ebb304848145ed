import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { use, useCallback, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useActionContext } from '../session/book';
import { queryClient } from './client';
import { placeOf, queryOf, type Read } from './read';
import { IsInReach } from './screenReads';

export { defineRead } from './read';

const useOptions = ({ keepPrevious }: { keepPrevious?: boolean }) => ({
  enabled: use(IsInReach),
  placeholderData: keepPrevious ? keepPreviousData : undefined,
  throwOnError: true,
});

/** A buried screen keeps its stale answer in the cache, and no other may start from that. */
function useUnlessStale<Data>(queryKey: QueryKey, data: Data): Data | undefined {
  const key = JSON.stringify(queryKey);
  const stale = useMemo(() => {
    const found = queryClient.getQueryState(JSON.parse(key) as QueryKey);
    return found?.isInvalidated ? found.data : undefined;
  }, [key]);
  return data === stale ? undefined : data;
}

/** A read's current value, undefined until it first arrives. */
export function useRead<Args extends unknown[], Value>(
  read: Read<Args, Value>,
  ...args: Args
): Value | undefined {
  const query = queryOf(useActionContext().db, read, ...args);
  const { data, refetch } = useQuery({ ...query, ...useOptions(read) }, queryClient);
  useEffect(() => {
    if (!read.followsClock) return undefined;
    const waking = AppState.addEventListener('change', (state) => state === 'active' && refetch());
    return () => waking.remove();
  }, [read, refetch]);
  return useUnlessStale(query.queryKey, data)?.value;
}

const FIRST_PAGE = 30;
const LARGEST_PAGE = 120;

/** Pages grow, since a commit reads again all that a list has shown. */
const pageAfter = <Item>(shown: Item[]) => ({
  shown,
  count: Math.min(Math.max(FIRST_PAGE, shown.length), LARGEST_PAGE),
});

/** A list that grows a page at a time. Its read gives the next `count` items after those `shown`. */
export function usePages<Filter, Item>(
  read: Read<[filter: Filter, count: number, shown?: readonly Item[]], Item[]>,
  filter: Filter,
) {
  const { db } = useActionContext();
  const place = placeOf(db, read, [filter]);
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery(
    {
      ...place,
      ...useOptions(read),
      queryFn: ({ pageParam }) => read.run(db, filter, pageParam.count, pageParam.shown),
      initialPageParam: pageAfter<Item>([]),
      getNextPageParam: (last, pages, asked) =>
        last.length < asked.count ? null : pageAfter(pages.flat()),
    },
    queryClient,
  );
  const pages = useUnlessStale(place.queryKey, data)?.pages;
  return {
    items: useMemo(() => pages?.flat(), [pages]),
    loadMore: useCallback(() => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    }, [hasNextPage, fetchNextPage]),
  };
}
