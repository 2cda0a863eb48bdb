import type { Flight } from '@yawstring/contract';
import { isHead } from '@yawstring/domain';
import { useState } from 'react';
import { intendedRow, releaseDependants } from '../../../application/sync/repair.ts';
import { EmptyState } from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { useFlightsOn } from '../../state/days.ts';
import { useClub } from '../../state/records.ts';
import { FlightEntry } from './FlightEntry.tsx';
import { blankFlightForm, formOfFlight } from './flightForm.ts';
import { findLastLaunch } from './lastLaunch.ts';
import { describeMissingLanding } from './missingLanding.ts';
import { getNewFlightDraftName } from './newFlightDraft.ts';
import { useFlight } from './useFlight.ts';

export function NewFlightScreen({ route, navigation }: ScreenProps<'NewFlight'>) {
  const { pilotId, date, repairs } = route.params ?? {};
  const space = useSpace();
  const club = useClub();
  const [initialState] = useState(() => ({
    id: space.device.newId(),
    now: space.backend.now(),
    refused: space.outbox.parked.find(({ id }) => id === repairs),
  }));
  const flightsToday = useFlightsOn(club.today);

  const { refused } = initialState;
  if (refused) {
    const replaceRefused = () =>
      space.outbox.remove([refused.id]).then(() => releaseDependants(space, refused.payload.id));
    return (
      <FlightEntry
        draftName={`flight/${refused.id}`}
        initial={formOfFlight(intendedRow(refused, space.clubId) as Flight, club.zone)}
        onSaved={replaceRefused}
      />
    );
  }
  if (!club.aircraft.some(({ active }) => active))
    return (
      <Screen
        title="New flight"
        action={
          isHead(club.me) && {
            label: 'Add aircraft',
            icon: 'plus',
            onPress: () => navigation.navigate('Aircraft'),
          }
        }
      >
        <EmptyState
          icon="wind"
          title="The club has no aircraft yet"
          text={
            isHead(club.me)
              ? 'Add one, and you come back here to log the flight.'
              : 'Ask the training head to add one.'
          }
        />
      </Screen>
    );

  const initial = blankFlightForm(club, {
    ...initialState,
    pilotId,
    date,
    last: findLastLaunch(space, flightsToday ?? [], club.me.id),
  });
  const isToday = initial.date === club.today;
  return (
    <FlightEntry
      draftName={getNewFlightDraftName(initial.pilot_id, isToday ? undefined : initial.date)}
      initial={initial}
      entry={isToday ? { pilotId: initial.pilot_id } : undefined}
    />
  );
}

export function EditFlightScreen({ route }: ScreenProps<'EditFlight'>) {
  const { pilotId, flightId, asks, relaunchedId } = route.params;
  const club = useClub();
  const found = useFlight(pilotId, flightId);
  if (!found || found.flight.deleted)
    return <AbsentScreen title="Edit flight" loading={found === undefined} />;

  const { flight, rights } = found;
  if (rights.edit === 'none')
    return (
      <Screen title="Edit flight">
        <EmptyState icon="lock" title="Not yours to change" text={rights.reason ?? ''} />
      </Screen>
    );
  const asked = asks && {
    title: 'When did this flight land?',
    text: describeMissingLanding(club, relaunchedId),
  };
  const limited =
    rights.edit === 'landing'
      ? { title: 'Landing time and remarks only', text: rights.reason }
      : undefined;
  return (
    <FlightEntry
      draftName={`flight/${flight.id}`}
      initial={formOfFlight(flight, club.zone)}
      stored={flight}
      entry={flight.landing_at ? undefined : { pilotId, flightId }}
      landingOnly={asked ?? limited}
    />
  );
}
