import { useState } from 'react';
import { useStore } from 'zustand';
import { Frame, TextButton } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { DeleteAccountForm } from '../files/DeleteAccountScreen.tsx';
import { StrandedSavesNotice } from '../sync/StrandedSavesNotice.tsx';
import { useClubEntryForm } from './useClubEntryForm.tsx';

export function FirstClubScreen() {
  const { account, preferences } = useApp();
  const { profile } = useStore(account.store);
  const { children, ...frame } = useClubEntryForm({ code: useStore(preferences.store).inviteCode });
  const [isDeleting, setDeleting] = useState(false);
  if (isDeleting) return <DeleteAccountForm Framed={Frame} onBack={() => setDeleting(false)} />;
  return (
    <Frame {...frame} context={profile?.user.email}>
      <StrandedSavesNotice />
      {children}
      <TextButton label="Sign out" onPress={() => account.signOut()} />
      <TextButton label="Delete account" onPress={() => setDeleting(true)} />
    </Frame>
  );
}
