import { SHORTEST_PASSWORD } from '@yawstring/contract/terms';
import { useState } from 'react';
import { Panel, Section, Text, TextField, type FrameProps } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';

export function usePasswordForm(
  explanation: string,
  onSaved?: () => void,
): Omit<FrameProps, 'title'> {
  const { account } = useApp();
  const [password, setPassword] = useState('');
  const attempt = useAttempt();
  const submit = () => attempt.run(() => account.setPassword(password).then(onSaved));
  return {
    action: { label: 'Save password', onPress: submit, busy: attempt.busy },
    failure: attempt.failureBeyond('password'),
    children: (
      <Panel>
        <Section>
          <Text>{explanation}</Text>
          <TextField
            label="New password"
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={submit}
            secureTextEntry
            autoCapitalize="none"
            autoComplete="new-password"
            hint={`At least ${SHORTEST_PASSWORD} characters.`}
            error={attempt.errorAt('password')}
          />
        </Section>
      </Panel>
    ),
  };
}
