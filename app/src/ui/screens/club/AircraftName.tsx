import type { Aircraft } from '@yawstring/contract';
import { Text } from '../../components/index.ts';

/** Registration and type. Render it inside a `Text`. */
export function AircraftName({ aircraft }: { aircraft: Aircraft | undefined }) {
  return (
    <>
      <Text as="code" ink="go">{`${aircraft?.registration ?? 'Unknown'} `}</Text>
      {aircraft?.type}
    </>
  );
}
