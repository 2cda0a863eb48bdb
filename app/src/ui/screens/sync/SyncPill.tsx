import { space } from '@yawstring/tokens';
import { useEffect, useState } from 'react';
import { Pill, Touchable } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useUnsent } from './useUnsent.ts';
import { useUpdate } from './useUpdate.ts';

/** A save that goes through sooner than this never shows as waiting. */
const PENDING_DELAY_MS = 1_500;

export function SyncPill() {
  const routes = useRoutes();
  const { outcome, waitingCount, parkedCount } = useUnsent();
  const update = useUpdate();
  const [slow, setSlow] = useState(false);
  const isWaiting = waitingCount > 0;
  useEffect(() => {
    if (!isWaiting) return setSlow(false);
    const timer = setTimeout(() => setSlow(true), PENDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  const pill = (ink: 'alert' | 'caution' | 'info', word: string, count: number) => (
    <Touchable onPress={() => routes.navigate('Outbox')} style={{ paddingRight: space.sm }}>
      <Pill ink={ink}>{count > 0 ? `${word} · ${count}` : word}</Pill>
    </Touchable>
  );
  if (parkedCount > 0) return pill('alert', 'Not saved', parkedCount);
  if (outcome === 'storage_failed') return pill('alert', 'Storage full', 0);
  if (outcome && outcome !== 'synced') return pill('caution', 'Offline', waitingCount);
  if (slow && isWaiting) return pill('info', 'Sending', waitingCount);
  return update && pill('info', 'Update', 0);
}
