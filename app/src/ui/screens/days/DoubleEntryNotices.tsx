import type { Flight } from '@yawstring/contract';
import { doubleEntries } from '@yawstring/domain';
import { editing } from '../../../application/records/writes.ts';
import { Notice } from '../../components/index.ts';
import { useSpace } from '../../state/app.ts';
import { useClub } from '../../state/records.ts';
import { saveAtOnce } from '../../state/saving.ts';
import { crewText, timesText } from '../flights/flightWords.ts';

export function DoubleEntryNotices({ flights }: { flights: Flight[] }) {
  const space = useSpace();
  const club = useClub();
  const describeEntry = (flight: Flight) =>
    `${timesText(club, flight)} · ${flight.launch} · ${crewText(club, flight)}`;
  return doubleEntries(flights).map(({ kept, double }) => (
    <Notice
      key={kept.id + double.id}
      ink="caution"
      title={`${club.nameOf(kept.pilot_id)}'s launch is logged twice`}
      text={`Keeps ${describeEntry(kept)}\nDrops ${describeEntry(double)}`}
      action={{
        label: 'Merge',
        onPress: () =>
          saveAtOnce(space, [editing('flights', double, { merged_into: kept.id })], {
            text: 'Merged, with all grades and comments',
          }),
      }}
    />
  ));
}
