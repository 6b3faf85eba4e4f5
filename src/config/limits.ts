const SECOND_MS = 1000;
const DAY_MS = 24 * 60 * 60 * SECOND_MS;

export const MAX_AMOUNT_DIGITS = 15;
export const MAX_ENTRY_LINES = 500;
export const MAX_TEXT_LENGTH = 1000;
export const MAX_SEARCH_LENGTH = 200;

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
/** A figure younger than this is not fetched again when its screen comes back. */
export const FRESH_FOR_MS = 30 * SECOND_MS;
export const CHART_FRESH_FOR_MS = 10 * 60 * SECOND_MS;
/** A read waits out a `Retry-After` up to this long by itself. A longer one is shown as an error. */
export const MAX_QUIET_WAIT_MS = 10 * SECOND_MS;
export const RECONNECT_DELAYS_MS = { first: 2 * SECOND_MS, longest: 15 * SECOND_MS };
export const LOCK_AFTER_MS = 60 * SECOND_MS;

// Android's AsyncStorage holds 6 MB in all and about 2 MB an item. What the saved copy leaves is for drafts.
export const SAVED_COPY_BYTES = 3_900_000;
export const SAVED_ITEM_BYTES = 1_800_000;
export const SAVED_COPY_LIFE_MS = 30 * DAY_MS;
/** How much of an endless list is saved. */
export const SAVED_PAGES = 10;
