import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { say } from '../../state/messages.ts';
import { usePasswordForm } from '../account/usePasswordForm.tsx';

export function PasswordScreen({ navigation }: ScreenProps<'Password'>) {
  const form = usePasswordForm('A new password signs you out on your other devices.', () => {
    say({ text: 'Password saved' });
    navigation.goBack();
  });
  return <Screen title="Password" worksWithoutClub {...form} />;
}
