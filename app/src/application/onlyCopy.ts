import type { Siblings } from './ports.ts';
import { ignoreFailure } from './storedJson.ts';

/** Where the app runs only once, as on a phone, its own tasks are all that must take turns. */
export function onlyCopy(): Siblings {
  const lastInLine = new Map<string, Promise<void>>();
  return {
    exclusively(name, work) {
      const result = (lastInLine.get(name) ?? Promise.resolve()).then(work);
      lastInLine.set(name, ignoreFailure(result));
      return result;
    },
    announce: () => undefined,
    onAnnounced: () => () => undefined,
  };
}
