import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { EmptyState, Loading } from '../readouts/EmptyState.tsx';

/**
 * A component whose code is fetched when it is first shown. Unlike `lazy`, it can try again after
 * a failure. `framed` wraps what stands in for it meanwhile.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  framed = (waiting: ReactNode) => waiting,
): ComponentType<Props> {
  let Loaded: ComponentType<Props> | undefined;
  return function OnDemand(props: Props) {
    const [state, setState] = useState(Loaded ? 'loaded' : 'loading');
    useEffect(() => {
      if (state !== 'loading') return;
      load()
        .then((component) => void (Loaded = component))
        .then(
          () => setState('loaded'),
          () => setState('failed'),
        );
    }, [state]);

    if (Loaded) return <Loaded {...props} />;
    return framed(
      state === 'failed' ? (
        <EmptyState
          icon="cloud-off"
          title="Couldn't load this"
          text="Check your connection."
          action={{ label: 'Retry', onPress: () => setState('loading') }}
        />
      ) : (
        <Loading />
      ),
    );
  };
}
