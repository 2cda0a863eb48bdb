import { useSyncExternalStore } from 'react';
import { useSpace } from './app.ts';

const TICK_MS = 1_000;

function everySecond(listener: () => void) {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

/** Something read from the corrected clock. The component redraws only when that reading changes. */
export function useClock<Reading extends string | number | boolean>(
  read: (now: number) => Reading,
): Reading {
  const { now } = useSpace().backend;
  return useSyncExternalStore(everySecond, () => read(Math.floor(now() / TICK_MS) * TICK_MS));
}
