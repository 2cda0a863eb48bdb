import type { Flight } from '@yawstring/contract';
import { doubleEntries } from '@yawstring/domain';
import { capitalised } from '@yawstring/format';
import { editing } from '../../../application/records/writes.ts';
import { Button, ListRow, Panel } from '../../components/index.ts';
import { useSpace } from '../../state/app.ts';
import { useClub } from '../../state/records.ts';
import { saveAtOnce } from '../../state/saving.ts';
import { crewText, timesText } from '../flights/flightWords.ts';

export function DuplicateFlightPanels({ flights }: { flights: Flight[] }) {
  const space = useSpace();
  const club = useClub();
  const describeFlight = (flight: Flight) => ({
    title: timesText(club, flight),
    detail: `${capitalised(flight.launch)} · ${crewText(club, flight)}`,
  });
  const mergeFlights = (duplicate: Flight, survivor: Flight) =>
    saveAtOnce(space, [editing('flights', duplicate, { merged_into: survivor.id })], {
      text: 'Merged, with all grades and comments',
    });
  return doubleEntries(flights).map(({ kept, double }) => (
    <Panel
      key={kept.id + double.id}
      title={club.nameOf(kept.pilot_id)}
      note="Logged twice"
      noteInk="caution"
    >
      <ListRow label="Keeps" {...describeFlight(kept)} />
      <ListRow
        label="Drops"
        {...describeFlight(double)}
        actions={<Button look="filled" label="Merge" onPress={() => mergeFlights(double, kept)} />}
      />
    </Panel>
  ));
}
