import { counted } from '@yawstring/format';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { countUnsent } from '../../../application/clubSpace.ts';
import { signOut } from '../../../application/signOut.ts';
import {
  Button,
  Columns,
  Light,
  ListRow,
  Notice,
  Panel,
  Pill,
  Remark,
  Text,
} from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useApp, useSpace } from '../../state/app.ts';
import { useClub } from '../../state/records.ts';
import { rolesText } from '../club/roleNames.ts';
import { YourDataRows } from '../files/YourDataRows.tsx';
import { GpsPermissionPanel } from '../tracks/GpsPermissionPanel.tsx';
import { ThemePanel } from './ThemePanel.tsx';

function TextSizePanel() {
  return (
    <Panel title="Text size" note="Preview">
      <ListRow
        leading={<Light colour="green" />}
        title="Round-out and hold-off"
        detail="Looks well ahead and holds off fully."
        trailing={<Text as="code">10:42</Text>}
      />
      <Remark>
        It follows{' '}
        {Platform.OS === 'web'
          ? "the font size in your browser's settings"
          : "the text size in your phone's display settings"}
        .
      </Remark>
    </Panel>
  );
}

function SignOut() {
  const { account, services } = useApp();
  const { device, userId } = useSpace();
  const [unsentCount, setUnsentCount] = useState(0);
  const confirmSignOut = () => signOut(account, services.recorder);
  const requestSignOut = async () => {
    const count = await countUnsent(device, userId);
    return count > 0 ? setUnsentCount(count) : confirmSignOut();
  };
  if (unsentCount === 0)
    return <Button look="danger" icon="log-out" label="Sign out" onPress={requestSignOut} />;
  return (
    <Notice
      ink="caution"
      title={`${counted(unsentCount, 'save')} not sent yet`}
      text="Unsent work stays on this device, and is sent when you next sign in here."
      action={{ label: 'Sign out anyway', onPress: confirmSignOut }}
    />
  );
}

export function SettingsScreen() {
  const { account } = useApp();
  const { profile } = useStore(account.store);
  const { club, me } = useClub();
  const routes = useRoutes();
  const otherMemberships =
    profile?.memberships.filter((membership) => membership.club.id !== club.id) ?? [];
  return (
    <Screen title="Settings" context={profile?.user.email} wide worksWithoutClub>
      <Columns
        left={
          <>
            <ThemePanel />
            <TextSizePanel />
            <GpsPermissionPanel />
          </>
        }
        right={
          <>
            <Panel title="Clubs">
              <ListRow
                title={club.name}
                detail={rolesText(me.roles)}
                trailing={otherMemberships.length > 0 && <Pill ink="go">Current</Pill>}
              />
              {otherMemberships.map(({ club: other, member }) => (
                <ListRow
                  key={other.id}
                  title={other.name}
                  detail={rolesText(member.roles)}
                  actions={
                    <Button
                      label="Switch"
                      spoken={`Switch to ${other.name}`}
                      onPress={() => account.switchClub(other.id)}
                    />
                  }
                />
              ))}
              {profile?.former_clubs?.map(({ id, name }) => (
                <ListRow
                  key={id}
                  title={name}
                  detail="Membership ended. “Download your data” still has your record."
                />
              ))}
              <ListRow
                icon="plus"
                title="Join or create a club"
                onPress={() => routes.navigate('JoinClub')}
              />
            </Panel>
            <Panel title="Account">
              <ListRow
                icon="user"
                title="Your name"
                detail={me.display_name}
                onPress={() => routes.navigate('Name')}
              />
              <ListRow
                icon="key"
                title={profile?.user.has_password ? 'Change password' : 'Set a password'}
                onPress={() => routes.navigate('Password')}
              />
              <YourDataRows />
            </Panel>
            <SignOut />
          </>
        }
      />
    </Screen>
  );
}
