import type { Member } from '@yawstring/contract';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { isStudent } from '@yawstring/domain';
import { editing } from '../../../application/records/writes.ts';
import {
  Button,
  ListRow,
  Options,
  Panel,
  Section,
  Text,
  TextField,
  toggleItem,
} from '../../components/index.ts';
import { useRoutes, type ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useForm } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import { HistoryRow } from '../history/HistoryRow.tsx';
import { ROLE_OPTIONS, rolesText } from './roleNames.ts';

function MemberEditor({ member }: { member: Member }) {
  const routes = useRoutes();
  const { id, display_name, active } = member;
  const form = useForm(`member/${id}`, { display_name, roles: member.roles });
  const { roles } = form.values;
  const editedFields = { ...form.changes, display_name: form.changes.display_name?.trim() };
  const saveMember = (text: string, status: Partial<Member> = {}) =>
    form.submit({
      writes: [editing('members', member, { ...editedFields, ...status })],
      text,
      undoable: true,
    });
  return (
    <Screen
      title={display_name}
      context={active ? rolesText(member.roles) : 'Retired'}
      draft={form}
      failure={form.failureBeyond('display_name', 'roles')}
      action={{
        label: 'Save member',
        onPress: () => saveMember('Member saved'),
      }}
    >
      <Panel>
        <Section>
          <TextField
            {...form.textField('display_name')}
            label="Name"
            maxLength={TEXT_LIMITS.name}
            autoCapitalize="words"
          />
        </Section>
        <Section>
          <Options
            labelled
            label="Roles"
            options={ROLE_OPTIONS}
            value={roles}
            onChoose={(role) => form.change({ roles: toggleItem(roles, role) })}
            error={form.errorAt('roles')}
          />
          <Text as="secondary">
            Choose any. With none, a member is a licensed pilot: logbook and flight days only.
          </Text>
        </Section>
      </Panel>
      <Panel>
        {member.user_id ? (
          <ListRow icon="at-sign" title="Has an account" detail={member.email} />
        ) : (
          active && (
            <ListRow
              icon="mail"
              title="Invite to this record"
              detail="No account yet"
              onPress={() => routes.navigate('Invites', { memberId: id })}
            />
          )
        )}
        {isStudent(member) && (
          <ListRow
            icon="clipboard"
            title="Briefing card"
            onPress={() => routes.navigate('Briefing', { studentId: id })}
          />
        )}
        <ListRow
          icon="trending-up"
          title="Training record"
          onPress={() => routes.navigate('Progress', { studentId: id })}
        />
        <ListRow
          icon="book-open"
          title="Logbook"
          onPress={() => routes.navigate('PilotLogbook', { pilotId: id })}
        />
        <ListRow
          icon="archive"
          title="Earlier experience"
          onPress={() => routes.navigate('EarlierExperience', { studentId: id })}
        />
        <HistoryRow table="members" id={id} />
        <ListRow
          icon="git-merge"
          title="Added twice?"
          detail="Merge two records of one person"
          onPress={() => routes.navigate('MemberMerge', { memberId: id })}
        />
      </Panel>
      <Button
        look={active ? 'danger' : 'outline'}
        label={active ? 'Retire member' : 'Restore member'}
        onPress={() =>
          saveMember(
            `${display_name} ${active ? 'retired. The record stays.' : 'is active again'}`,
            { active: !active },
          )
        }
      />
    </Screen>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const member = useClub().members.find(({ id }) => id === route.params.memberId);
  return member ? <MemberEditor member={member} /> : <AbsentScreen title="Member" />;
}
