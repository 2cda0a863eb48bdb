import { useStore } from 'zustand';
import { Frame, TextButton } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { useClubEntryForm } from './useClubEntryForm.tsx';

export function FirstClubScreen() {
  const { account, preferences } = useApp();
  const { profile } = useStore(account.store);
  const { children, ...frame } = useClubEntryForm({ code: useStore(preferences.store).inviteCode });
  return (
    <Frame {...frame} context={profile?.user.email}>
      {children}
      <TextButton label="Sign out" onPress={() => account.signOut()} />
    </Frame>
  );
}
