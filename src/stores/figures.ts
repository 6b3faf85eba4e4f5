import { hashKey, QueryClient, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import { FRESH_FOR_MS, MAX_QUIET_WAIT_MS, SAVED_PAGES } from '../config/limits';
import type { SavedCopy } from '../lib/savedCopy';
import { Failure, gotNoAnswer, isFailure, waitAskedFor } from '../types/errors';
import type { Owner } from '../types/session';

export type Topic =
  | 'dashboard'
  | 'entries'
  | 'waitingCount'
  | 'entry'
  | 'accounts'
  | 'ledger'
  | 'report'
  | 'statistics'
  | 'payslips'
  | 'leave'
  | 'loans';

export function keyOf({ userId, companyId }: Owner, topic: Topic, ...details: unknown[]): QueryKey {
  return [userId, companyId, topic, ...details];
}

/** How long an unused reply stays in memory. */
const UNUSED_LIFE_MS = 30 * 60 * 1000;
const SAVE_DELAY_MS = 50;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;
const isLongList = (data: unknown): data is InfiniteData<unknown> => isPaged(data) && data.pages.length > SAVED_PAGES;

const firstPagesOf = (data: unknown) =>
  isLongList(data)
    ? { pages: data.pages.slice(0, SAVED_PAGES), pageParams: data.pageParams.slice(0, SAVED_PAGES) }
    : data;

export type Figures = ReturnType<typeof createFigures>;

/** Every read passes through here, so the rules of the saved copy hold for all of them. */
export function createFigures(savedCopy: SavedCopy, isOnline: () => boolean) {
  let showsSavedFirst = true;

  async function restore(query: Query): Promise<void> {
    const saved = query.state.data === undefined && (await savedCopy.read(query.queryHash));
    if (saved && query.state.data === undefined && !isFailure(query.state.error, 'forbidden', 'gone')) {
      query.setState({
        data: saved.data,
        dataUpdatedAt: saved.savedAt,
        isInvalidated: true,
        status: query.state.error ? 'error' : 'success',
      });
    }
  }

  function forget(queryKey: QueryKey, error: Error): Promise<void> {
    const prefix = hashKey(queryKey).slice(0, -1);
    for (const query of unsaved) if (query.queryHash.startsWith(prefix)) unsaved.delete(query);
    for (const query of cache.findAll({ queryKey }))
      query.setState({ data: undefined, dataUpdatedAt: 0, status: 'error', error });
    return savedCopy.forget((key) => key.startsWith(prefix));
  }

  const client: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // The app knows better than the phone whether the server can be reached.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        gcTime: UNUSED_LIFE_MS,
        // Coming back to a list that was scrolled far must not fetch all its pages again.
        staleTime: ({ state }) => (isLongList(state.data) ? Infinity : FRESH_FOR_MS),
        retry: (failures, error) => failures < 2 && (waitAskedFor(error) ?? Infinity) <= MAX_QUIET_WAIT_MS,
        retryDelay: (_, error) => waitAskedFor(error) ?? 0,
        async persister(fetchReply, context, query) {
          if (showsSavedFirst || !isOnline()) void restore(query);
          try {
            return await fetchReply(context as Parameters<typeof fetchReply>[0]);
          } catch (error) {
            if (gotNoAnswer(error)) await restore(query);
            if (!(error instanceof Failure)) throw error;
            // A role that may not read one period or page may read none of that topic.
            if (error.kind === 'forbidden') await forget(query.queryKey.slice(0, 3), error);
            if (error.kind === 'gone') await forget(query.queryKey, error);
            throw error;
          }
        },
      },
    },
  });

  const cache = client.getQueryCache();
  const unsaved = new Set<Query>();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveNow(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const queries = [...unsaved];
    unsaved.clear();
    await Promise.all(
      queries.map(({ queryHash, state }) => savedCopy.save(queryHash, firstPagesOf(state.data), state.dataUpdatedAt)),
    );
  }

  const stopSaving = cache.subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.query.state.fetchMeta?.fetchMore && !event.action.manual && isLongList(event.query.state.data)) return;
    unsaved.add(event.query);
    // The first wait ends behind the render, however long that takes. The second leaves time to paint it.
    saveTimer ??= setTimeout(() => {
      saveTimer = setTimeout(() => void saveNow(), SAVE_DELAY_MS);
    }, SAVE_DELAY_MS);
  });

  /** Fetches again what is on screen, and the rest when it next shows. A request under way is not repeated. */
  const refresh = () => client.invalidateQueries(undefined, { cancelRefetch: false });

  return {
    client,
    refresh,
    saveNow,

    /** The user asked, so long lists start again from the top. */
    reload(): Promise<void> {
      for (const query of cache.getAll()) {
        if (isOnline() && isLongList(query.state.data)) query.setState({ data: firstPagesOf(query.state.data) });
      }
      return refresh();
    },

    /** Puts a write's reply in place of a read's. Null where the record is gone. */
    replace(queryKey: QueryKey, data: object | null): void {
      // A read that set out before the write must not land after it.
      void client.cancelQueries({ queryKey });
      if (data) client.setQueryData(queryKey, data);
      else void forget(queryKey, new Failure('gone'));
    },

    /** Corrects part of each reply under a key. They keep their own time, and are fetched again when they next show. */
    patch<Data>(queryKey: QueryKey, correct: (data: Data, key: QueryKey) => Data): void {
      for (const query of cache.findAll({ queryKey })) {
        const { data, dataUpdatedAt, fetchStatus } = query.state;
        if (fetchStatus === 'fetching') void query.cancel({ revert: true });
        if (data !== undefined)
          query.setData(correct(data as Data, query.queryKey), { updatedAt: dataUpdatedAt, manual: true });
        void client.invalidateQueries({
          queryKey: query.queryKey,
          exact: true,
          refetchType: fetchStatus === 'fetching' ? 'active' : 'none',
        });
      }
    },

    outdate(owner: Owner, ...topics: Topic[]): void {
      for (const topic of topics) void client.invalidateQueries({ queryKey: keyOf(owner, topic) });
    },

    clearForNewCompany(): void {
      showsSavedFirst = false;
      client.clear();
    },

    close(): void {
      stopSaving();
      clearTimeout(saveTimer);
      client.clear();
    },
  };
}
