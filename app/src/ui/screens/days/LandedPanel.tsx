import type { Flight, FlightDay } from '@yawstring/contract';
import { compareText, hasLanded, instructs, tallyOf, type DueWriteUp } from '@yawstring/domain';
import { dequal } from 'dequal/lite';
import { memo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Button, ListRow, Panel, Remark, Text } from '../../components/index.ts';
import { useClub } from '../../state/records.ts';
import { crewText, registrationOf, tallyText, timesText } from '../flights/flightWords.ts';
import { useOpenFlight } from '../flights/useFlight.ts';
import { GradeButton } from './GradeButton.tsx';
import { useLaunchPoint } from './useLaunchPoint.ts';

const RECENT_ROW_COUNT = 8;

interface RowProps {
  flight: Flight;
  isWriteUpDue: boolean;
  /** Absent when this flight cannot be repeated. */
  onLaunchAgain?: (flight: Flight) => unknown;
}

// Props are compared by value, because the outbox overlay recreates unsent flights on every save.
const LandedRow = memo(function LandedRow({ flight, isWriteUpDue, onLaunchAgain }: RowProps) {
  const club = useClub();
  const openFlight = useOpenFlight();
  const name = club.nameOf(flight.pilot_id);
  return (
    <ListRow
      title={name}
      detail={`${registrationOf(club, flight)} · ${crewText(club, flight)}`}
      onPress={() => openFlight(flight)}
      actions={
        (isWriteUpDue || onLaunchAgain) && (
          <>
            {isWriteUpDue && <GradeButton flight={flight} />}
            {onLaunchAgain && (
              <Button
                label="Again"
                spoken={`Launch ${name} again`}
                onPress={() => onLaunchAgain(flight)}
              />
            )}
          </>
        )
      }
    >
      <Text as="smallCode">{timesText(club, flight)}</Text>
    </ListRow>
  );
}, dequal);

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
  const { launchAgain } = useLaunchPoint();
  const onLaunchAgain = useLatestCallback((flight: Flight) => launchAgain(flight, day.id, flights));
  const [isExpanded, setExpanded] = useState(false);
  const landedFlights = flights
    .filter(hasLanded)
    .sort((a, b) => compareText(b.landing_at, a.landing_at));
  const latestFlightByPilot = new Map(flights.map((flight) => [flight.pilot_id, flight]));
  const isActiveToday = day.state === 'active' && day.date === club.today;

  const isWriteUpDue = (flight: Flight) => due.some((writeUp) => writeUp.flight === flight);
  const canLaunchAgain = (flight: Flight) =>
    isActiveToday &&
    latestFlightByPilot.get(flight.pilot_id) === flight &&
    !!club.rows.find('aircraft', flight.aircraft_id)?.active &&
    (instructs(club.me) || flight.pilot_id === club.me.id);
  const hasActions = (flight: Flight) => isWriteUpDue(flight) || canLaunchAgain(flight);
  // Rows with Grade or Again are never collapsed, so that neither costs an extra tap on a busy day.
  const visibleFlights = landedFlights.filter(
    (flight, index) => isExpanded || index < RECENT_ROW_COUNT || hasActions(flight),
  );
  const hiddenCount = landedFlights.length - visibleFlights.length;

  return (
    <Panel title="Landed" note={tallyText(tallyOf(landedFlights))}>
      {landedFlights.length === 0 && <Remark>No flight has landed yet.</Remark>}
      {visibleFlights.map((flight) => (
        <LandedRow
          key={flight.id}
          flight={flight}
          isWriteUpDue={isWriteUpDue(flight)}
          onLaunchAgain={canLaunchAgain(flight) ? onLaunchAgain : undefined}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title={`Show ${hiddenCount} more`}
          mark="chevron-down"
          onPress={() => setExpanded(true)}
        />
      )}
    </Panel>
  );
}
