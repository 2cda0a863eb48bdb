import type { Member } from '@yawstring/contract';
import { compareNaturally, logbookTotals } from '@yawstring/domain';
import { useMemo, useState } from 'react';
import { instructorShelves, pilotShelf } from '../../../application/records/shelves.ts';
import { EmptyState, Fold, Loading, LongList, Options, Section } from '../../components/index.ts';
import { useRoutes, type ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useClub, useHasHistory, useShelves } from '../../state/records.ts';
import { useRecordOwnerName } from '../club/useRecordOwnerName.ts';
import { LogbookDownloads } from '../files/LogbookDownloads.tsx';
import { LAUNCH_OPTIONS, registrationOf } from '../flights/flightWords.ts';
import { useStartFlight } from '../flights/newFlightDraft.ts';
import { FlightLine } from './FlightLine.tsx';
import { logbookLines, NO_FILTER } from './logbookLines.ts';
import { periodOptions, periodsUntil } from './periods.ts';
import { TotalsPanel } from './TotalsPanel.tsx';

const ANY = { value: null, label: 'All' };
/** Wraps five options as three and two on a phone. */
const FILTER_CARD_WIDTH = 80;

function Logbook({ member }: { member: Member }) {
  const club = useClub();
  const routes = useRoutes();
  const startFlight = useStartFlight();
  const { zone, today } = club;
  const [filter, setFilter] = useState(NO_FILTER);
  const hasHistory = useHasHistory();
  const flights = useShelves(pilotShelf(member.id, 'flights'), ...instructorShelves(member.id));

  const chosen = [
    filter.period !== 'all' && periodsUntil(today)[filter.period].label,
    filter.aircraftId && registrationOf(club, { aircraft_id: filter.aircraftId }),
    filter.launch,
  ]
    .filter(Boolean)
    .join(' · ');
  const lines = useMemo(
    () => logbookLines(flights ?? [], filter, zone, today),
    [flights, filter, zone, today],
  );
  // Earlier experience has no dates or aircraft, so it counts only in the whole logbook.
  const earlier = chosen ? null : member.earlier_experience;
  const totals = useMemo(
    () =>
      logbookTotals(
        member.id,
        lines.map(({ flight }) => flight),
        earlier,
      ),
    [member.id, lines, earlier],
  );
  const aircraftIds = useMemo(
    () => [
      ...new Set(flights?.filter((flight) => !flight.deleted).map((flight) => flight.aircraft_id)),
    ],
    [flights],
  );
  const aircraft = aircraftIds
    .map((aircraft_id) => ({ value: aircraft_id, label: registrationOf(club, { aircraft_id }) }))
    .sort((a, b) => compareNaturally(a.label, b.label));
  const isMine = member.id === club.me.id;
  const ownerName = useRecordOwnerName(member);

  return (
    <Screen
      title="Logbook"
      context={[ownerName, chosen || 'All flights', 'Club time'].filter(Boolean).join(' · ')}
      fixed
      action={
        member.active && {
          label: 'Add flight',
          icon: 'plus',
          onPress: () => (isMine ? routes.navigate('NewFlight') : startFlight(member.id)),
        }
      }
    >
      {!hasHistory && <Loading />}
      {hasHistory && flights && (
        <LongList
          items={lines}
          keyOf={({ flight }) => flight.id}
          draw={(line) => <FlightLine line={line} memberId={member.id} />}
          above={
            <TotalsPanel totals={totals}>
              {aircraft.length > 0 && (
                <Fold title="Filter and download">
                  <Section>
                    <Options
                      labelled
                      label="Period"
                      cardWidth={FILTER_CARD_WIDTH}
                      options={periodOptions(today)}
                      value={filter.period}
                      onChoose={(period) => setFilter({ ...filter, period })}
                    />
                    <Options
                      labelled
                      label="Aircraft"
                      cardWidth={FILTER_CARD_WIDTH}
                      options={[ANY, ...aircraft]}
                      value={filter.aircraftId}
                      onChoose={(aircraftId) => setFilter({ ...filter, aircraftId })}
                    />
                    <Options
                      labelled
                      label="Launch method"
                      cardWidth={FILTER_CARD_WIDTH}
                      options={[ANY, ...LAUNCH_OPTIONS]}
                      value={filter.launch}
                      onChoose={(launch) => setFilter({ ...filter, launch })}
                    />
                  </Section>
                  <Section>
                    <LogbookDownloads memberId={member.id} />
                  </Section>
                </Fold>
              )}
            </TotalsPanel>
          }
          below={
            lines.length === 0 &&
            (chosen ? (
              <EmptyState
                icon="filter"
                title="No flight matches"
                text="Try another period, aircraft or method."
                action={{ label: 'Show all', onPress: () => setFilter(NO_FILTER) }}
              />
            ) : (
              <EmptyState
                icon="book-open"
                title="No flights yet"
                text="Flights logged at the launch point appear here by themselves. You can also add one."
              />
            ))
          }
        />
      )}
    </Screen>
  );
}

export const MyLogbookScreen = () => <Logbook member={useClub().me} />;

export function PilotLogbookScreen({ route }: ScreenProps<'PilotLogbook'>) {
  const member = useClub().rows.find('members', route.params.pilotId);
  return member ? <Logbook member={member} /> : <AbsentScreen title="Logbook" />;
}
