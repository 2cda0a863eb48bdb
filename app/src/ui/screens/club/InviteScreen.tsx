import type { Invite } from '@yawstring/contract';
import { EmptyState } from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { useFetched } from '../../state/fetched.ts';
import { useClub } from '../../state/records.ts';
import { FetchStatus } from '../history/FetchStatus.tsx';
import { InviteCard } from './InviteCard.tsx';
import { formatExpiry, formatInvitee } from './inviteLabels.ts';

export function InviteScreen({ route, navigation }: ScreenProps<'Invite'>) {
  const { code } = route.params;
  const { backend } = useSpace();
  const club = useClub();
  // Cached under its own key, because the cached list predates a new invite.
  const fetched = useFetched<{ invites: Invite[] }>('/invites', `/invites/${code}`);
  const invite = fetched.answer?.invites.find((candidate) => candidate.code === code);
  return (
    <Screen
      title="Invite"
      context={club.club.name}
      action={{ label: 'Done', onPress: navigation.goBack }}
    >
      <FetchStatus {...fetched} />
      {invite && (
        <InviteCard
          invite={invite}
          title={formatInvitee(invite, club)}
          note={formatExpiry(invite, club, backend.now())}
        />
      )}
      {fetched.answer && !invite && (
        <EmptyState
          icon="mail"
          title="This invite is no longer open"
          text="It has been used or revoked."
        />
      )}
    </Screen>
  );
}
