import { SIGN_IN_CODE_LENGTH } from '@yawstring/contract/terms';
import { space } from '@yawstring/tokens';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Wordmark } from '../../components/basics/Wordmark.tsx';
import {
  Frame,
  Notice,
  Panel,
  Section,
  Stack,
  Text,
  TextButton,
  TextField,
} from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';

export function SignInScreen() {
  const { account, preferences } = useApp();
  const { expiredEmail, pendingLinkEmail } = useStore(account.store);
  const { inviteCode } = useStore(preferences.store);
  const [step, setStep] = useState<'address' | 'code' | 'password'>(
    pendingLinkEmail ? 'code' : 'address',
  );
  const [email, setEmail] = useState(pendingLinkEmail ?? expiredEmail ?? '');
  const [secret, setSecret] = useState('');
  const attempt = useAttempt();

  const goTo = (next: typeof step) => {
    setStep(next);
    setSecret('');
    attempt.clear();
  };
  const leaveCodeStep = () => {
    account.dismissPendingLink();
    goTo('address');
  };
  const { label, work } = {
    address: {
      label: 'Mail me a link',
      work: () => account.requestLink(email, inviteCode).then(() => goTo('code')),
    },
    code: { label: 'Sign in', work: () => account.verify({ email, code: secret }) },
    password: { label: 'Sign in', work: () => account.signIn(email, secret) },
  }[step];
  const submit = () => attempt.run(work);
  const secretField = { value: secret, onChangeText: setSecret, onSubmitEditing: submit };

  return (
    <Frame
      title={step === 'code' ? 'Check your mail' : 'Sign in'}
      onBack={step === 'code' ? leaveCodeStep : undefined}
      action={{ label, onPress: submit, busy: attempt.busy }}
      failure={attempt.problems.find(({ field }) => !field)?.message}
    >
      <Stack style={{ alignItems: 'center', paddingVertical: space.xl }}>
        <Wordmark large />
        <Text ink="softInk" align="center">
          The training record for gliding clubs
        </Text>
      </Stack>
      {!!expiredEmail && step !== 'code' && (
        <Notice
          ink="caution"
          title="Your sign-in has ended"
          text="Sign in again. Anything not yet sent is still on this device."
        />
      )}
      {!!inviteCode && step !== 'code' && (
        <Notice ink="info" title="You have an invite" text="Sign in to see it and join the club." />
      )}
      <Panel>
        <Section>
          {step === 'code' ? (
            <>
              <Text>
                We sent a link and a code to <Text as="strong">{email.trim()}</Text>. Open the link,
                or type the code here.
              </Text>
              <TextField
                {...secretField}
                label="Code"
                as="figure"
                autoFocus
                inputMode="numeric"
                autoComplete="one-time-code"
                placeholder={'·'.repeat(SIGN_IN_CODE_LENGTH)}
                error={attempt.errorAt('code')}
              />
            </>
          ) : (
            <TextField
              label="E-mail address"
              value={email}
              onChangeText={setEmail}
              onSubmitEditing={submit}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              error={attempt.errorAt('email')}
              hint={step === 'address' ? 'New here? The link makes your account.' : undefined}
            />
          )}
          {step === 'password' && (
            <TextField
              {...secretField}
              label="Password"
              secureTextEntry
              autoCapitalize="none"
              autoComplete="current-password"
              error={attempt.errorAt('password')}
            />
          )}
        </Section>
      </Panel>
      {step === 'address' && (
        <TextButton label="Use a password instead" onPress={() => goTo('password')} />
      )}
      {step === 'password' && (
        <TextButton label="No password? Get a link by mail" onPress={() => goTo('address')} />
      )}
      {step === 'code' && (
        <TextButton label="No mail? Check the address and try again" onPress={leaveCodeStep} />
      )}
    </Frame>
  );
}
