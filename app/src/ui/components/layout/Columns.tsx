import type { ReactNode } from 'react';
import { useIsDesk } from '../../theme/theme.ts';
import { Stack } from '../basics/Stack.tsx';
import { Deferred } from './Deferred.tsx';

/** Two columns on a desk, one after the other on a phone. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }) {
  const grow = useIsDesk() ? 320 : undefined;
  return (
    <Stack gap="md" style={grow !== undefined && { flexDirection: 'row', flexWrap: 'wrap' }}>
      <Stack gap="md" grow={grow}>
        {left}
      </Stack>
      <Stack gap="md" grow={grow}>
        <Deferred>{right}</Deferred>
      </Stack>
    </Stack>
  );
}
