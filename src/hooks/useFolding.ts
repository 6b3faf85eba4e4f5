import { useCallback, useState } from 'react';
import { toggled } from '../domain/sets';

export type Folding = {
  isOpen(id: string): boolean;
  toggle(id: string): void;
  isAllOpen: boolean;
  setAll(isOpen: boolean): void;
};

/** Which groups of a tree are open. Only the exceptions are kept, so the size of the tree does not matter. */
export function useFolding(): Folding {
  const [{ byDefault, flipped }, setState] = useState({ byDefault: true, flipped: new Set<string>() });

  const toggle = useCallback(
    (id: string) => setState((state) => ({ ...state, flipped: toggled(state.flipped, id) })),
    [],
  );

  return {
    toggle,
    isOpen: useCallback((id: string) => byDefault !== flipped.has(id), [byDefault, flipped]),
    isAllOpen: byDefault && flipped.size === 0,
    setAll: (isOpen) => setState({ byDefault: isOpen, flipped: new Set() }),
  };
}
