export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** A server that keeps sending new cursors with nothing new is given up on after this many pages. */
const MAX_PAGES_WITHOUT_NEWS = 3;

/** Each item once, where it first appeared. */
export function distinctItems<Item>(pages: readonly Page<Item>[], idOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return pages.flatMap(({ items }) => items.filter((item) => !seen.has(idOf(item)) && seen.add(idOf(item))));
}

/** Undefined at the end, and where the server has begun to go round in circles. */
export function cursorAfter<Item>(pages: readonly Page<Item>[], idOf: (item: Item) => string): string | undefined {
  const cursor = pages.at(-1)?.nextCursor;
  if (!cursor || pages.slice(0, -1).some(({ nextCursor }) => nextCursor === cursor)) return undefined;
  if (pages.length <= MAX_PAGES_WITHOUT_NEWS) return cursor;

  const earlier = pages.slice(0, -MAX_PAGES_WITHOUT_NEWS);
  const isNew = (id: string) => !earlier.some(({ items }) => items.some((item) => idOf(item) === id));
  return pages.slice(-MAX_PAGES_WITHOUT_NEWS).some(({ items }) => items.map(idOf).some(isNew)) ? cursor : undefined;
}
