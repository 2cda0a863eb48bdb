import { Frame, TextButton } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { usePasswordForm } from './usePasswordForm.tsx';

export function PasswordOfferScreen() {
  const { account } = useApp();
  const { children, ...frame } = usePasswordForm(
    'With a password you can sign in without waiting for a mail. You can also set one later, in Settings.',
  );
  return (
    <Frame title="Set a password" context="Optional" {...frame}>
      {children}
      <TextButton label="Not now" onPress={() => account.dismissPasswordOffer()} />
    </Frame>
  );
}
