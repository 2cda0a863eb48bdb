import type { Invite, InviteRequest, Role } from '@yawstring/contract';
import { clubDate, shortDate, toMillis } from '@yawstring/format';
import { useState } from 'react';
import {
  Button,
  ListRow,
  Notice,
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
import { InviteCard } from './InviteCard.tsx';
import { ROLE_OR_NONE_OPTIONS, rolesText } from './roleNames.ts';

export function InvitesScreen({ route, navigation }: ScreenProps<'Invites'>) {
  const space = useSpace();
  const { club, nameOf, zone, today } = useClub();
  const memberId = route.params?.memberId;
  const open = useFetched<{ invites: Invite[] }>('/invites');
  const [role, setRole] = useState<Role | null>('student');
  const [email, setEmail] = useState('');
  const [shown, setShown] = useState<Invite>();
  const attempt = useAttempt();

  const whoFor = (invite: Invite) =>
    invite.member_id ? nameOf(invite.member_id) : rolesText(invite.role ? [invite.role] : []);
  const hasExpired = (invite: Invite) => toMillis(invite.expires_at) < space.backend.now();
  const expiry = (invite: Invite) =>
    `${hasExpired(invite) ? 'expired' : 'until'} ${shortDate(clubDate(invite.expires_at, zone), today)}`;

  const create = async () => {
    const json: InviteRequest = {
      role: memberId ? null : role,
      member_id: memberId,
      email: email.trim() || null,
    };
    setShown(await space.call<Invite>({ method: 'POST', path: '/invites', json }));
    setEmail('');
    open.reload();
  };
  const revoke = async ({ code }: Invite) => {
    await space.call({ method: 'DELETE', path: `/invites/${code}` }).finally(open.reload);
    say({ text: `${code} revoked` });
  };

  if (shown) {
    return (
      <Screen
        title="Invite"
        context={club.name}
        action={
          memberId
            ? { label: 'Done', onPress: navigation.goBack }
            : { label: 'Another invite', onPress: () => setShown(undefined) }
        }
      >
        <InviteCard invite={shown} title={whoFor(shown)} note={expiry(shown)} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Invites"
      context={club.name}
      failure={attempt.failureBeyond('email')}
      action={{
        label: email.trim() ? 'Mail invite' : 'Create invite',
        busy: attempt.busy,
        onPress: () => attempt.run(create),
      }}
    >
      <Panel title="New invite">
        {memberId ? (
          <ListRow
            title={nameOf(memberId)}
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
      {!!open.failure && (
        <Notice
          ink="caution"
          title="Couldn't load the invites"
          text="Invites need a connection."
          action={{ label: 'Retry', onPress: open.reload }}
        />
      )}
      {open.answer && (
        <Panel title="Not used yet" note={open.answer.invites.length}>
          {open.answer.invites.length === 0 && <Remark>No invite is waiting.</Remark>}
          {open.answer.invites.map((invite) => (
            <ListRow
              key={invite.code}
              title={invite.email ?? whoFor(invite)}
              detail={`${invite.code} · ${expiry(invite)}`}
              detailInk={hasExpired(invite) ? 'caution' : undefined}
              onPress={hasExpired(invite) ? undefined : () => setShown(invite)}
              actions={
                <Button
                  label="Revoke"
                  spoken={`Revoke ${invite.code}`}
                  onPress={() => attempt.run(() => revoke(invite))}
                />
              }
            />
          ))}
        </Panel>
      )}
    </Screen>
  );
}
