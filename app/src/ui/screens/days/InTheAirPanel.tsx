import type { Flight } from '@yawstring/contract';
import { instructs } from '@yawstring/domain';
import { stopwatch, toMillis } from '@yawstring/format';
import { Button, ListRow, Panel, Remark, Text } from '../../components/index.ts';
import { useClock } from '../../state/clock.ts';
import { useClub } from '../../state/records.ts';
import { crewText, registrationOf } from '../flights/flightWords.ts';
import { useOpenFlight } from '../flights/useFlight.ts';
import { useLaunchPoint } from './useLaunchPoint.ts';

function Timer({ since }: { since: string }) {
  return (
    <Text as="figure" ink="info">
      {useClock((now) => stopwatch(now - toMillis(since)))}
    </Text>
  );
}

export function InTheAirPanel({ flights }: { flights: Flight[] }) {
  const club = useClub();
  const openFlight = useOpenFlight();
  const { land } = useLaunchPoint();
  return (
    <Panel title="In the air" note={flights.length}>
      {flights.length === 0 && <Remark>Everyone is on the ground.</Remark>}
      {flights.map((flight) => {
        const name = club.nameOf(flight.pilot_id);
        const mayLand = instructs(club.me) || flight.pilot_id === club.me.id;
        return (
          <ListRow
            key={flight.id}
            title={name}
            detail={`${registrationOf(club, flight)} · ${crewText(club, flight)}`}
            onPress={() => openFlight(flight)}
            actions={
              mayLand && (
                <Button
                  look="main"
                  label="Land"
                  spoken={`Land ${name}`}
                  onPress={() => land(flight)}
                />
              )
            }
          >
            <Timer since={flight.takeoff_at} />
          </ListRow>
        );
      })}
    </Panel>
  );
}
