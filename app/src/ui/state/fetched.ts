import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ignoreFailure } from '../../application/storedJson.ts';
import { useSpace } from './app.ts';

export interface Fetched<Answer> {
  /** The latest response, or the cached one. */
  answer?: Answer;
  fetchedAt?: number;
  /** Why the request failed. */
  failure?: string;
  reload(): void;
}

/** Requests the club's `path` whenever the screen gains focus, and caches the response under `cacheKey`. */
export function useFetched<Answer>(path: string, cacheKey = path): Fetched<Answer> {
  type Result = Omit<Fetched<Answer>, 'reload'>;
  const space = useSpace();
  const [state, setState] = useState<Result & { cacheKey?: string }>({});
  const [reloadCount, setReloadCount] = useState(0);
  const isFocused = useIsFocused();
  // The first sync starts by clearing the cache, which would erase a response stored before it.
  const isCacheReady = useStore(space.cache.store, ({ position }) => position !== undefined);

  useEffect(() => {
    if (!isFocused || !isCacheReady) return;
    let isCancelled = false;
    const setResult = (result: Result | undefined) => {
      if (!isCancelled) setState({ ...result, cacheKey });
    };
    async function fetchResult() {
      const cachedResult = await space.cache.readAside<Result>(`answer${cacheKey}`);
      setResult(cachedResult);
      try {
        const answer = await space.call<Answer>({ method: 'GET', path });
        const result = { answer, fetchedAt: space.backend.now() };
        setResult(result);
        await ignoreFailure(space.cache.writeAside(`answer${cacheKey}`, result));
      } catch (error) {
        setResult({ ...cachedResult, failure: (error as Error).message });
      }
    }
    void fetchResult();
    return () => {
      isCancelled = true;
    };
  }, [space, path, cacheKey, reloadCount, isFocused, isCacheReady]);

  return {
    ...(state.cacheKey === cacheKey && state),
    reload: () => setReloadCount((count) => count + 1),
  };
}
