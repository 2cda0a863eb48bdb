import type { Invite, InviteRequest, Role } from '@yawstring/contract';
import { useState } from 'react';
import {
  Button,
  ListRow,
  Options,
  Panel,
  Picker,
  Remark,
  Section,
  TextField,
} from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';
import { useFetched } from '../../state/fetched.ts';
import { say } from '../../state/messages.ts';
import { useClub } from '../../state/records.ts';
import { FetchStatus } from '../history/FetchStatus.tsx';
import { formatExpiry, formatInvitee, isInviteExpired } from './inviteLabels.ts';
import { ROLE_OR_NONE_OPTIONS, rolesText } from './roleNames.ts';

export function InvitesScreen({ route, navigation }: ScreenProps<'Invites'>) {
  const space = useSpace();
  const club = useClub();
  const now = space.backend.now();
  const presetMemberId = route.params?.memberId;
  const [chosenMemberId, setChosenMemberId] = useState(presetMemberId ?? null);
  const invitableMembers = club.members.filter(({ active, user_id }) => active && !user_id);
  const invitedMember = invitableMembers.find(({ id }) => id === chosenMemberId);
  const fetched = useFetched<{ invites: Invite[] }>('/invites');
  const [role, setRole] = useState<Role | null>('student');
  const [email, setEmail] = useState('');
  const attempt = useAttempt();

  const createInvite = async () => {
    const json: InviteRequest = {
      role: invitedMember ? null : role,
      member_id: invitedMember?.id,
      email: email.trim() || null,
    };
    const { code } = await space.call<Invite>({ method: 'POST', path: '/invites', json });
    setEmail('');
    setChosenMemberId(null);
    // A member needs only one invite, so Back skips this form.
    if (presetMemberId) navigation.replace('Invite', { code });
    else navigation.navigate('Invite', { code });
  };
  const revokeInvite = async ({ code }: Invite) => {
    await space.call({ method: 'DELETE', path: `/invites/${code}` }).finally(fetched.reload);
    say({ text: `${code} revoked` });
  };

  return (
    <Screen
      title="Invites"
      context={club.club.name}
      failure={attempt.failureBeyond('email')}
      action={{
        label: email.trim() ? 'Mail invite' : 'Create invite',
        busy: attempt.busy,
        onPress: () => attempt.run(createInvite),
      }}
    >
      <Panel title="New invite">
        {invitableMembers.length > 0 && (
          <Picker
            label="Who is it for"
            searchLabel="Find a member"
            value={invitedMember?.id ?? null}
            onChoose={setChosenMemberId}
            options={[
              { value: null, label: 'Someone not yet on the member list' },
              ...invitableMembers.map(({ id, display_name, roles }) => ({
                value: id,
                label: display_name,
                detail: `No account · ${rolesText(roles)}`,
              })),
            ]}
          />
        )}
        {invitedMember ? (
          <Remark>Whoever joins with this invite takes over this record and its roles.</Remark>
        ) : (
          <Section>
            <Options
              labelled
              label="Joins as"
              cardWidth={120}
              options={ROLE_OR_NONE_OPTIONS}
              value={role}
              onChoose={setRole}
            />
          </Section>
        )}
        <Section>
          <TextField
            label="Mail it to"
            value={email}
            onChangeText={setEmail}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            hint="Leave it empty to pass on a code, link or QR code yourself."
            error={attempt.errorAt('email')}
          />
        </Section>
      </Panel>
      <FetchStatus {...fetched} />
      {fetched.answer && (
        <Panel title="Not used yet" note={fetched.answer.invites.length}>
          {fetched.answer.invites.length === 0 && <Remark>No invite is waiting.</Remark>}
          {fetched.answer.invites.map((invite) => (
            <ListRow
              key={invite.code}
              title={invite.email ?? formatInvitee(invite, club)}
              detail={`${invite.code} · ${formatExpiry(invite, club, now)}`}
              detailInk={isInviteExpired(invite, now) ? 'caution' : undefined}
              onPress={
                isInviteExpired(invite, now)
                  ? undefined
                  : () => navigation.navigate('Invite', { code: invite.code })
              }
              actions={
                <Button
                  label="Revoke"
                  spoken={`Revoke ${invite.code}`}
                  onPress={() => attempt.run(() => revokeInvite(invite))}
                />
              }
            />
          ))}
        </Panel>
      )}
    </Screen>
  );
}
