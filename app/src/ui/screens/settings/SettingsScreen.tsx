import { Button } from '../../components/index.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useApp } from '../../state/app.ts';
import { ThemePanel } from './ThemePanel.tsx';

export function SettingsScreen() {
  const { account } = useApp();
  return (
    <Screen title="Settings" worksWithoutClub>
      <ThemePanel />
      <Button look="danger" icon="log-out" label="Sign out" onPress={() => account.signOut()} />
    </Screen>
  );
}
