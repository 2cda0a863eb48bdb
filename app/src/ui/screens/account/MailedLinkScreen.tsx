import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, Frame } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';
import { useIsDesk } from '../../theme/theme.ts';

/** The link is used only on a tap, so a mail scanner that opens it does not use it up. */
export function MailedLinkScreen({ token, onDone }: { token: string; onDone: () => void }) {
  const { account, preferences } = useApp();
  const { inviteCode } = useStore(preferences.store);
  const attempt = useAttempt();
  const inPhoneBrowser = !useIsDesk() && Platform.OS === 'web';
  const [problem] = attempt.problems;
  const query = new URLSearchParams({ token, ...(inviteCode && { code: inviteCode }) });
  const restartSignIn = () => {
    account.dismissPendingLink();
    onDone();
  };

  if (problem?.code === 'bad_link') {
    return (
      <Frame title="Sign in" action={{ label: 'Get a new link', onPress: restartSignIn }}>
        <EmptyState icon="clock" title="This link no longer works" text={problem.message} />
      </Frame>
    );
  }
  return (
    <Frame
      title="Sign in"
      failure={problem?.message}
      action={{
        label: 'Continue',
        busy: attempt.busy,
        onPress: () => attempt.run(() => account.verify({ token }).then(onDone)),
      }}
    >
      <EmptyState
        icon="mail"
        title="One tap and you're in"
        text="Continue to sign in to Yawstring on this device."
      />
      {inPhoneBrowser && (
        <Button
          icon="smartphone"
          label="Open in the installed app"
          onPress={() => Linking.openURL(`yawstring://sign-in?${query}`)}
        />
      )}
    </Frame>
  );
}
