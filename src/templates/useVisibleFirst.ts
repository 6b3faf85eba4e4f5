import { useCallback, useDeferredValue, useState } from 'react';
import type { ViewToken } from 'react-native';

const SPARE_ROWS = 3;

/** When a search or a fold changes a whole list, the rows on screen are drawn first and the rest follow. */
export function useVisibleFirst<Item>(items: readonly Item[] | undefined, firstRows: number) {
  const [lastVisible, setLastVisible] = useState(0);
  const isChanging = useDeferredValue(items) !== items;

  return {
    data: isChanging ? items?.slice(0, Math.max(firstRows, lastVisible + SPARE_ROWS)) : items,
    onViewableItemsChanged: useCallback(
      ({ viewableItems }: { viewableItems: ViewToken[] }) =>
        setLastVisible((last) => viewableItems.at(-1)?.index ?? last),
      [],
    ),
  };
}
