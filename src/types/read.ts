/** One read of the server, as a page sees it. Data that was seen before stays through an error. */
export type Read<Data> = {
  data: Data | undefined;
  error: Error | null;
  /** When the data came from the server, in epoch milliseconds. */
  fetchedAt: number | null;
  retry(): void;
};

export type Paging = { hasMore: boolean; error: Error | null; loadMore(): void };
