import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ignoreFailure } from '../../application/storedJson.ts';
import { useSpace } from './app.ts';

export interface Fetched<Answer> {
  /** The latest answer, or the one kept from last time. */
  answer?: Answer;
  fetchedAt?: number;
  /** Why the answer could not be renewed. */
  failure?: string;
  reload(): void;
}

/** One of the club's routes, asked whenever its screen opens. The last answer is kept under `name`. */
export function useFetched<Answer>(path: string, name = path): Fetched<Answer> {
  type Kept = Pick<Fetched<Answer>, 'answer' | 'fetchedAt' | 'failure'>;
  const space = useSpace();
  const [state, setState] = useState<Kept & { name?: string }>({});
  const isFocused = useIsFocused();
  const [round, setRound] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    let wanted = true;
    const show = (kept: Kept | undefined) => wanted && setState({ ...kept, name });
    void (async () => {
      const kept = await space.cache.readAside<Kept>(`answer${name}`);
      show(kept);
      try {
        const fresh = {
          answer: await space.call<Answer>({ method: 'GET', path }),
          fetchedAt: space.backend.now(),
        };
        show(fresh);
        await ignoreFailure(space.cache.writeAside(`answer${name}`, fresh));
      } catch (error) {
        show({ ...kept, failure: (error as Error).message });
      }
    })();
    return () => void (wanted = false);
  }, [space, path, name, round, isFocused]);

  return { ...(state.name === name && state), reload: () => setRound((last) => last + 1) };
}
