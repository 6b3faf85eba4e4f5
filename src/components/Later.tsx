import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below the first screenful, so that it does not hold that up. */
export function Later({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
