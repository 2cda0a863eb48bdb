import { instructs, isStudent, NO_ICAO_CODE, phasesOf } from '@yawstring/domain';
import { counted } from '@yawstring/format';
import { Columns, FirstFew, ListRow, Panel, Pill, Remark, Text } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useClub, useHasHistory } from '../../state/records.ts';
import { ClubFilesRows } from '../files/ClubFilesRows.tsx';
import { DeletedFlightsRow } from '../history/DeletedFlightsRow.tsx';
import { AircraftName } from './AircraftName.tsx';
import { MemberDuplicateNotices } from './MemberDuplicateNotices.tsx';
import { SetUpPanel } from './SetUpPanel.tsx';

export function ClubScreen() {
  const { club, aircraft, members, syllabus } = useClub();
  const routes = useRoutes();
  const activeMembers = members.filter((member) => member.active);
  const fleet = [...aircraft].sort((a, b) => Number(b.active) - Number(a.active));
  return (
    <Screen title="Club" context={club.name} wide>
      <Columns
        left={
          <>
            <MemberDuplicateNotices />
            {useHasHistory() && <SetUpPanel />}
            <Panel title="People" note={activeMembers.length}>
              <ListRow
                icon="users"
                title="Members"
                detail={
                  activeMembers.length === 1
                    ? 'Only you so far'
                    : `${counted(activeMembers.filter(isStudent).length, 'student')} · ${counted(activeMembers.filter(instructs).length, 'instructor')}`
                }
                onPress={() => routes.navigate('Members')}
              />
              <ListRow
                icon="user-plus"
                title="Add by name"
                detail="One person, or a pasted list"
                onPress={() => routes.navigate('AddMembers')}
              />
              <ListRow
                icon="mail"
                title="Invites"
                detail="By code, link, QR code or mail"
                onPress={() => routes.navigate('Invites')}
              />
            </Panel>
            <Panel title="Aircraft" note={aircraft.filter((each) => each.active).length}>
              {fleet.length === 0 && <Remark>No aircraft yet.</Remark>}
              <FirstFew
                items={fleet}
                count={8}
                draw={(glider) => (
                  <ListRow
                    key={glider.id}
                    title={<AircraftName aircraft={glider} />}
                    trailing={
                      glider.active ? (
                        <Text as="secondary">{counted(glider.seats, 'seat')}</Text>
                      ) : (
                        <Pill ink="softInk">Retired</Pill>
                      )
                    }
                    onPress={() => routes.navigate('Aircraft', { aircraftId: glider.id })}
                  />
                )}
              />
              <ListRow
                icon="plus"
                title="New aircraft"
                onPress={() => routes.navigate('Aircraft')}
              />
            </Panel>
          </>
        }
        right={
          <>
            <Panel title="Training and airfield">
              <ListRow
                icon="list"
                title="Syllabus"
                detail={`${counted(syllabus.length, 'exercise')} in ${counted(phasesOf(syllabus).length, 'phase')}`}
                onPress={() => routes.navigate('Syllabus')}
              />
              <ListRow
                icon="award"
                title="Licence minimums"
                detail="Hours and launches"
                onPress={() => routes.navigate('Minimums')}
              />
              <ListRow
                icon="map-pin"
                title="Name and airfield"
                detail={
                  club.airfield_icao === NO_ICAO_CODE
                    ? club.time_zone
                    : `${club.airfield_icao} · ${club.time_zone}`
                }
                onPress={() => routes.navigate('ClubDetails')}
              />
            </Panel>
            <Panel title="Records">
              <ClubFilesRows />
              <DeletedFlightsRow />
            </Panel>
          </>
        }
      />
    </Screen>
  );
}
