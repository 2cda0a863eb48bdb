import { useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import { ignoreFailure } from '../../application/storedJson.ts';
import { ownerOf } from '../../application/tracks/recorder.ts';
import { FirstClubScreen } from '../screens/account/FirstClubScreen.tsx';
import { MailedLinkScreen } from '../screens/account/MailedLinkScreen.tsx';
import { PasswordOfferScreen } from '../screens/account/PasswordOfferScreen.tsx';
import { SignInScreen } from '../screens/account/SignInScreen.tsx';
import { SpaceContext, useApp } from '../state/app.ts';
import { say } from '../state/messages.ts';
import { ClubNavigator } from './ClubNavigator.tsx';

/** Leads from signing in, through joining or creating a club, to the club's screens. */
export function Entrance() {
  const { account, preferences, services } = useApp();
  const { profile, space, offersPassword } = useStore(account.store);
  const [linkToken, setLinkToken] = useState<string>();
  const [isLaunchUrlStale, setLaunchUrlStale] = useState(false);

  useEffect(() => {
    const follow = (url: string | null) => {
      const query = new URLSearchParams(url?.split('?')[1]);
      const state = account.store.getState();
      if (!state.profile) setLinkToken(query.get('token') ?? undefined);
      const inviteCode = query.get('code');
      // With a club open, the navigator handles an invite link, but has no route for a sign-in link.
      if (inviteCode && (!state.space || query.has('token'))) preferences.set({ inviteCode });
    };
    void Linking.getInitialURL().then(follow);
    const subscription = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => subscription.remove();
  }, [account, preferences]);

  // Neither an Undo nor a screen's address may outlive the club that it belongs to.
  useEffect(
    () =>
      account.store.subscribe((state, before) => {
        if (state.space === before.space) return;
        say(undefined);
        if (!before.profile) return;
        if (Platform.OS === 'web') history.replaceState(null, '', '/');
        else setLaunchUrlStale(true);
        const formerClub = state.profile?.former_clubs?.find(
          ({ id }) => id === before.space?.clubId,
        );
        if (formerClub)
          say({ text: `Your membership of ${formerClub.name} has ended`, failed: true });
      }),
    [account],
  );

  // A former member has no screen from which to stop a recording.
  useEffect(() => {
    if (!profile) return;
    for (const { id } of profile.former_clubs ?? [])
      void ignoreFailure(services.recorder.stop(ownerOf({ userId: profile.user.id, clubId: id })));
  }, [profile, services]);

  if (!profile)
    return linkToken ? (
      <MailedLinkScreen token={linkToken} onDone={() => setLinkToken(undefined)} />
    ) : (
      <SignInScreen />
    );
  if (offersPassword) return <PasswordOfferScreen />;
  if (!space) return <FirstClubScreen />;
  return (
    <SpaceContext value={space}>
      <ClubNavigator key={space.userId + space.clubId} isLaunchUrlStale={isLaunchUrlStale} />
    </SpaceContext>
  );
}
