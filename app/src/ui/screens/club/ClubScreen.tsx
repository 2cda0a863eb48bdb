import { Button, Columns, ListRow, Panel, Remark, Section } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useClub } from '../../state/records.ts';
import { rolesText } from './roleNames.ts';

export function ClubScreen() {
  const { club, aircraft, members } = useClub();
  const routes = useRoutes();
  return (
    <Screen title="Club" context={club.name} wide>
      <Columns
        left={
          <Panel title="Aircraft" note={aircraft.length}>
            {aircraft.length === 0 && <Remark>No aircraft yet.</Remark>}
            {aircraft.map(({ id, registration, type }) => (
              <ListRow
                key={id}
                title={registration}
                detail={type}
                onPress={() => routes.navigate('Aircraft', { aircraftId: id })}
              />
            ))}
            <Section>
              <Button
                icon="plus"
                label="Add aircraft"
                onPress={() => routes.navigate('Aircraft')}
              />
            </Section>
          </Panel>
        }
        right={
          <Panel title="Members" note={members.length}>
            <ListRow title="Invites" onPress={() => routes.navigate('Invites')} />
            {members.map((member) => (
              <ListRow
                key={member.id}
                title={member.display_name}
                detail={rolesText(member.roles)}
              />
            ))}
          </Panel>
        }
      />
    </Screen>
  );
}
