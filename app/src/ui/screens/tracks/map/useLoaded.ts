import { useEffect, useState } from 'react';

interface Loaded<Value> {
  value?: Value;
  failure?: Error;
}

export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> & { retry(): void } {
  const [state, setState] = useState<Loaded<Value>>({});
  const [round, setRound] = useState(0);
  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setState({ value }),
      (failure: Error) => wanted && setState({ failure }),
    );
    return () => void (wanted = false);
  }, [load, round]);
  return {
    ...state,
    retry() {
      setState({});
      setRound(round + 1);
    },
  };
}
