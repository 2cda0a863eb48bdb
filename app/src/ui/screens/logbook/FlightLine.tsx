import type { Flight } from '@yawstring/contract';
import { getClubTime, hoursAndMinutes, abbreviateName, weekdayDate } from '@yawstring/format';
import { space } from '@yawstring/tokens';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Inline, ListRow, Panel, Pill, Text } from '../../components/index.ts';
import { useClub, type ClubView } from '../../state/records.ts';
import { AircraftName } from '../club/AircraftName.tsx';
import { crewText, tallyText } from '../flights/flightWords.ts';
import { useIsUnsent, useOpenFlight } from '../flights/useFlight.ts';
import type { LogbookLine } from './logbookLines.ts';

function companyText(club: ClubView, flight: Flight, memberId: string): string {
  const otherId = flight.pilot_id === memberId ? flight.instructor_id : flight.pilot_id;
  return otherId
    ? abbreviateName(club.nameOf(otherId))
    : crewText(club, { ...flight, supervisor_id: null });
}

export const FlightLine = memo(function FlightLine({
  line: { flight, heading, endsDay },
  memberId,
}: {
  line: LogbookLine;
  memberId: string;
}) {
  const club = useClub();
  const openFlight = useOpenFlight();
  const isUnsent = useIsUnsent(flight.id);
  return (
    <View style={endsDay && { paddingBottom: space.md }}>
      <Panel
        title={heading && weekdayDate(heading.date, club.today)}
        note={heading && tallyText(heading.tally)}
        joinsAbove={!heading}
        joinsBelow={!endsDay}
      >
        <ListRow
          title={<AircraftName aircraft={club.rows.find('aircraft', flight.aircraft_id)} />}
          detail={`${getClubTime(flight.takeoff_at, club.zone)} · ${flight.launch} · ${companyText(club, flight, memberId)}`}
          onPress={() => openFlight(flight)}
          trailing={
            <Inline>
              {isUnsent && (
                <View accessible role="img" aria-label="Waiting to sync">
                  <Icon name="upload-cloud" ink="caution" />
                </View>
              )}
              {!!flight.track_path && (
                <View accessible role="img" aria-label="Has a track">
                  <Icon name="map" ink="info" />
                </View>
              )}
              {flight.duration_min === null ? (
                <Pill ink="info">In the air</Pill>
              ) : (
                <Text as="code">{hoursAndMinutes(flight.duration_min)}</Text>
              )}
            </Inline>
          }
        />
      </Panel>
    </View>
  );
});
