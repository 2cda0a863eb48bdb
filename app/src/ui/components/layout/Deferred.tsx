import { useDeferredValue, type ReactNode } from 'react';

/** Mounts content below the fold after the first paint, so that a screen opens sooner. */
export function Deferred({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
