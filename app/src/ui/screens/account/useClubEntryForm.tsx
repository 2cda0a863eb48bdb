import { INVITE_CODE_LENGTH, TEXT_LIMITS } from '@yawstring/contract/terms';
import { useState } from 'react';
import { Options, Panel, Section, TextField, type FrameProps } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { fieldProblems, useAttempt } from '../../state/attempts.ts';
import { AIRFIELD_FIELDS, AirfieldFields, readAirfield } from '../club/AirfieldFields.tsx';

const WAYS = [
  { value: 'join', label: 'Join club' },
  { value: 'create', label: 'Create club' },
] as const;

/** Joining a club by its invite code, or creating one. */
export function useClubEntryForm(known: { code?: string; name?: string }): FrameProps {
  const { account, preferences } = useApp();
  const [way, setWay] = useState<'join' | 'create'>('join');
  const [typedCode, setCode] = useState<string>();
  const [name, setName] = useState(known.name ?? '');
  const [airfield, setAirfield] = useState({ name: '', airfield_icao: '', lat: '', lon: '' });
  const attempt = useAttempt();
  const code = typedCode ?? known.code ?? '';

  const submit = () =>
    attempt.run(async () => {
      const club = readAirfield(airfield);
      const problems = [
        ...fieldProblems({
          display_name: !name.trim() && 'Enter your name.',
          code: way === 'join' && !code.trim() && 'Enter the code from your invite.',
        }),
        ...(way === 'create' ? club.problems : []),
      ];
      if (problems.length > 0) return problems;
      const joined = await (way === 'join'
        ? account.joinClub({ code, display_name: name })
        : account.createClub({ ...club.details, display_name: name }));
      preferences.set({ inviteCode: undefined });
      await account.enterClub(joined);
    });

  return {
    title: 'Your club',
    action: {
      label: way === 'join' ? 'Join club' : 'Create club',
      onPress: submit,
      busy: attempt.busy,
    },
    failure: attempt.failureBeyond('code', 'display_name', ...AIRFIELD_FIELDS),
    children: (
      <>
        <Options
          label="Join or create"
          options={WAYS}
          value={way}
          onChoose={(chosen) => {
            setWay(chosen);
            attempt.clear();
          }}
        />
        <Panel>
          <Section>
            <TextField
              label="Your name"
              value={name}
              onChangeText={setName}
              maxLength={TEXT_LIMITS.name}
              autoComplete="name"
              autoCapitalize="words"
              hint="As your club knows you."
              error={attempt.errorAt('display_name')}
            />
          </Section>
          {way === 'join' && (
            <Section>
              <TextField
                label="Invite code"
                as="figure"
                value={code}
                onChangeText={setCode}
                onSubmitEditing={submit}
                autoCapitalize="characters"
                autoCorrect={false}
                hint={`${INVITE_CODE_LENGTH} letters and digits, from your training head.`}
                error={attempt.errorAt('code')}
              />
            </Section>
          )}
        </Panel>
        {way === 'create' && (
          <Panel title="New club" note="Free of charge">
            <AirfieldFields
              values={airfield}
              onChange={(changes) => setAirfield((last) => ({ ...last, ...changes }))}
              errorAt={attempt.errorAt}
            />
          </Panel>
        )}
      </>
    ),
  };
}
