import type { Invite, InviteRequest, Role } from '@yawstring/contract';
import { useState } from 'react';
import {
  Button,
  ListRow,
  Options,
  Panel,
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
import { ROLE_OR_NONE_OPTIONS } from './roleNames.ts';

export function InvitesScreen({ route, navigation }: ScreenProps<'Invites'>) {
  const space = useSpace();
  const club = useClub();
  const now = space.backend.now();
  const memberId = route.params?.memberId;
  const fetched = useFetched<{ invites: Invite[] }>('/invites');
  const [role, setRole] = useState<Role | null>('student');
  const [email, setEmail] = useState('');
  const attempt = useAttempt();

  const createInvite = async () => {
    const json: InviteRequest = {
      role: memberId ? null : role,
      member_id: memberId,
      email: email.trim() || null,
    };
    const { code } = await space.call<Invite>({ method: 'POST', path: '/invites', json });
    setEmail('');
    // A member needs only one invite, so Back skips this form.
    if (memberId) navigation.replace('Invite', { code });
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
        {memberId ? (
          <ListRow
            title={club.nameOf(memberId)}
            detail="Whoever joins with this invite takes over this record and its roles."
          />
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
