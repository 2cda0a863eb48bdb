import { space } from '@yawstring/tokens';
import { useStore } from 'zustand';
import { EmptyState, Loading, Meter, Stack, Text } from '../../components/index.ts';
import { useSpace } from '../../state/app.ts';

/** In place of a screen's content until the club's names, fleet and syllabus have arrived. */
export function AwaitingClub() {
  const { sync } = useSpace();
  const { outcome } = useStore(sync.store);
  if (!outcome || outcome === 'synced') return <Loading text="Fetching the club's records…" />;
  const text =
    outcome === 'storage_failed'
      ? "This device's storage is full. Free some space and try again."
      : 'This device needs a connection once. After that it works without.';
  return (
    <EmptyState
      icon="cloud-off"
      title="Couldn't load the club"
      text={text}
      action={{ label: 'Retry', onPress: sync.now }}
    />
  );
}

/** Under the header while flights, grades and comments are still coming in. */
export function HistoryProgress() {
  const { progress, outcome } = useStore(useSpace().sync.store);
  const stalled = progress === undefined && outcome !== undefined && outcome !== 'synced';
  if (progress === undefined && !stalled) return null;
  return (
    <Stack gap="xs" style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
      <Text as="label" ink={stalled ? 'caution' : 'info'}>
        {stalled
          ? 'History incomplete until you reconnect'
          : `Fetching history · ${Math.round(100 * (progress ?? 0))} %`}
      </Text>
      {progress !== undefined && <Meter label="History fetched" share={progress} />}
    </Stack>
  );
}
