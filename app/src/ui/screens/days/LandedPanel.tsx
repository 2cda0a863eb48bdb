import type { Flight, FlightDay } from '@yawstring/contract';
import { compareText, hasLanded, instructs, tallyOf, type DueWriteUp } from '@yawstring/domain';
import { Button, FirstFew, ListRow, Panel, Remark, Text } from '../../components/index.ts';
import { useClub } from '../../state/records.ts';
import { crewText, registrationOf, tallyText, timesText } from '../flights/flightWords.ts';
import { useOpenFlight } from '../flights/useFlight.ts';
import { GradeButton } from './GradeButton.tsx';
import { useLaunchPoint } from './useLaunchPoint.ts';

export function LandedPanel({
  day,
  flights,
  due,
}: {
  day: FlightDay;
  flights: Flight[];
  due: DueWriteUp[];
}) {
  const club = useClub();
  const openFlight = useOpenFlight();
  const { launchAgain } = useLaunchPoint();
  const landed = flights.filter(hasLanded).sort((a, b) => compareText(b.landing_at, a.landing_at));
  const latestOf = new Map(flights.map((flight) => [flight.pilot_id, flight]));
  const isFlying = day.state === 'active' && day.date === club.today;

  const row = (flight: Flight) => {
    const name = club.nameOf(flight.pilot_id);
    const grades = due.some((each) => each.flight === flight);
    const goesAgain =
      isFlying &&
      latestOf.get(flight.pilot_id) === flight &&
      (instructs(club.me) || flight.pilot_id === club.me.id);
    return (
      <ListRow
        key={flight.id}
        title={name}
        detail={`${registrationOf(club, flight)} · ${crewText(club, flight)}`}
        onPress={() => openFlight(flight)}
        actions={
          (grades || goesAgain) && (
            <>
              {grades && <GradeButton flight={flight} />}
              {goesAgain && (
                <Button
                  label="Again"
                  spoken={`Launch ${name} again`}
                  onPress={() => launchAgain(flight, day.id, flights)}
                />
              )}
            </>
          )
        }
      >
        <Text as="smallCode">{timesText(club, flight)}</Text>
      </ListRow>
    );
  };

  return (
    <Panel title="Landed" note={tallyText(tallyOf(landed))}>
      {landed.length === 0 && <Remark>No flight has landed yet.</Remark>}
      <FirstFew items={landed} count={8} draw={row} />
    </Panel>
  );
}
