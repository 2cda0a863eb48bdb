import type { Member } from '@yawstring/contract';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { isStudent } from '@yawstring/domain';
import { useState } from 'react';
import { editing } from '../../../application/records/writes.ts';
import {
  Button,
  ListRow,
  Options,
  Panel,
  Picker,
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

function MergePanel({
  member,
  onMerge,
}: {
  member: Member;
  onMerge: (survivor: Member) => unknown;
}) {
  const { members } = useClub();
  const [survivorId, setSurvivorId] = useState<string>();
  const others = members.filter(({ id }) => id !== member.id);
  const survivor = others.find(({ id }) => id === survivorId);
  return (
    <Panel title="Added twice?">
      <Picker
        label="Same person as"
        searchLabel="Find a member"
        value={survivorId}
        onChoose={setSurvivorId}
        options={others.map(({ id, display_name, roles, email }) => ({
          value: id,
          label: display_name,
          detail: email ?? rolesText(roles),
        }))}
      />
      {survivor && (
        <Section>
          <Text as="secondary">
            Everything of {member.display_name} moves to {survivor.display_name}: flights, grades,
            comments, roles and account. This cannot be undone.
          </Text>
          <Button
            look="danger"
            icon="git-merge"
            label="Merge them"
            onPress={() => onMerge(survivor)}
          />
        </Section>
      )}
    </Panel>
  );
}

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
      undoable: !status.merged_into,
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
      </Panel>
      <MergePanel
        member={member}
        onMerge={(survivor) =>
          saveMember(`Merged into ${survivor.display_name}`, { merged_into: survivor.id })
        }
      />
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
