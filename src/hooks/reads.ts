import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useEffect, useMemo } from 'react';
import { DataTimeContext, ScreenFocusContext } from '../context/ScreenContext';
import { cursorAfter, distinctItems, type Page } from '../domain/pages';
import type { Paging, Read } from '../types/read';

export type Source<Data> = { queryKey: QueryKey; queryFn(): Promise<Data>; staleTime?: number };

type Result<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching' | 'dataUpdatedAt'> & {
  refetch(): unknown;
};

function toRead<Data>(result: Result<Data>): Read<Data> {
  return {
    data: result.data,
    // `isFetching` is read only after an error, so that a screen is not drawn again for every fetch.
    error: result.error && !result.isFetching ? result.error : null,
    fetchedAt: result.data === undefined ? null : result.dataUpdatedAt,
    retry: () => void result.refetch(),
  };
}

/** A screen that is out of sight fetches nothing, and catches up when it shows again. */
export function useRead<Data>(source: Source<Data>, enabled = true): Read<Data> {
  const read = toRead<Data>(useQuery({ ...source, enabled, subscribed: use(ScreenFocusContext) }));
  return enabled ? read : { ...read, data: undefined, error: null, fetchedAt: null };
}

export type PagedSource<Item, Reply> = {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Reply>;
  idOf(item: Item): string;
};

export function pagedOptions<Item, Reply extends Page<Item>>({ queryKey, fetchPage, idOf }: PagedSource<Item, Reply>) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (_, pages) => cursorAfter(pages, idOf),
  });
}

export function usePagedRead<Item, Reply extends Page<Item>>(
  source: PagedSource<Item, Reply>,
): Read<Item[]> & { paging: Paging; firstPage: Reply | undefined } {
  const { idOf } = source;
  const result = useInfiniteQuery({ ...pagedOptions(source), subscribed: use(ScreenFocusContext) });
  const read = toRead(result);
  const pages = read.data?.pages;
  const data = useMemo(() => pages && distinctItems(pages, idOf), [pages, idOf]);
  const { hasNextPage, isFetchNextPageError, fetchNextPage } = result;

  async function loadMore(): Promise<void> {
    // Where the list is being refreshed, the first call only waits for that.
    const after = await fetchNextPage({ cancelRefetch: false });
    if (!after.error && after.hasNextPage && after.data?.pages.length === pages?.length)
      await fetchNextPage({ cancelRefetch: false });
  }

  return {
    ...read,
    data,
    error: isFetchNextPageError ? null : read.error,
    firstPage: pages?.[0],
    paging: { hasMore: hasNextPage, error: isFetchNextPageError ? read.error : null, loadMore: () => void loadMore() },
  };
}

/** For a page that needs both: the first one's data once the second has come, with the worse state of the two. */
export function together<Data>(first: Read<Data>, second: Read<unknown>): Read<Data> {
  return {
    data: second.data === undefined ? undefined : first.data,
    error: first.error ?? second.error,
    fetchedAt: first.fetchedAt && second.fetchedAt && Math.min(first.fetchedAt, second.fetchedAt),
    retry: () => [first, second].forEach((read) => read.error && read.retry()),
  };
}

/** Lets the offline banner say how old this data is. */
export function useShowDataTime({ fetchedAt }: Read<unknown>): void {
  const show = use(DataTimeContext);
  useEffect(() => (fetchedAt === null ? undefined : show?.(fetchedAt)), [show, fetchedAt]);
}
