import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { signOut } from '../../../application/signOut.ts';
import { ignoreFailure } from '../../../application/storedJson.ts';
import { EmptyState, Frame, ListRow, Panel, TextButton } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { DeleteAccountForm } from '../files/DeleteAccountScreen.tsx';
import { OwnDataRow } from '../files/YourDataRows.tsx';
import { StrandedSavesNotice } from '../sync/StrandedSavesNotice.tsx';
import { useClubEntryForm } from './useClubEntryForm.tsx';

/** For an account with no active membership: a new user, or one whom every club has retired. */
export function FirstClubScreen() {
  const { account, preferences, services } = useApp();
  const { profile } = useStore(account.store);
  const { inviteCode } = useStore(preferences.store);
  const { children, ...frame } = useClubEntryForm({ title: 'Your club', linkedCode: inviteCode });
  const [isJoining, setJoining] = useState(false);
  const [isDeleting, setDeleting] = useState(false);
  const formerClubNames = profile?.former_clubs?.map(({ name }) => name) ?? [];
  const isRetired = formerClubNames.length > 0;

  // No sync runs without a club, so nothing else would detect a restored membership.
  useEffect(() => {
    if (isRetired)
      return services.presence.onChange(() => void ignoreFailure(account.refreshProfile()));
  }, [account, services, isRetired]);

  const closeForm = () => {
    preferences.set({ inviteCode: undefined });
    setJoining(false);
  };
  const accountButtons = (
    <>
      <TextButton label="Sign out" onPress={() => signOut(account, services.recorder)} />
      <TextButton label="Delete account" onPress={() => setDeleting(true)} />
    </>
  );

  if (isDeleting) return <DeleteAccountForm Framed={Frame} onBack={() => setDeleting(false)} />;
  if (isRetired && !isJoining && !inviteCode)
    return (
      <Frame title="Membership ended" context={profile?.user.email}>
        <EmptyState
          icon="archive"
          title={`Your membership of ${formerClubNames.join(' and ')} has ended`}
          text="Your training record is kept. If this is a mistake, ask the training head to restore you."
        />
        <StrandedSavesNotice />
        <Panel>
          <OwnDataRow />
          <ListRow icon="plus" title="Join or create a club" onPress={() => setJoining(true)} />
        </Panel>
        {accountButtons}
      </Frame>
    );
  return (
    <Frame {...frame} context={profile?.user.email} onBack={isRetired ? closeForm : undefined}>
      <StrandedSavesNotice />
      {children}
      {accountButtons}
    </Frame>
  );
}
