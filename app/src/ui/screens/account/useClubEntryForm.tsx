import type { Membership } from '@yawstring/contract';
import { INVITE_CODE_LENGTH, TEXT_LIMITS } from '@yawstring/contract/terms';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  ListRow,
  Loading,
  Options,
  Panel,
  Section,
  TextField,
  type FrameProps,
} from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { fieldProblems, useAttempt } from '../../state/attempts.ts';
import { say } from '../../state/messages.ts';
import { AIRFIELD_FIELDS, AirfieldFields, readAirfield } from '../club/AirfieldFields.tsx';
import { rolesText } from '../club/roleNames.ts';
import { useInvitePreview } from './useInvitePreview.ts';

const WAYS = [
  { value: 'join', label: 'Join club' },
  { value: 'create', label: 'Create club' },
] as const;

interface FormOptions {
  title: string;
  /** The invite code from the link that opened the form. */
  linkedCode?: string;
  initialName?: string;
  /** Called if the invite is for the club that is already open. */
  onCurrentClub?: () => void;
}

/** Joining a club by its invite code, or creating one. */
export function useClubEntryForm({
  title,
  linkedCode = '',
  initialName = '',
  onCurrentClub,
}: FormOptions): FrameProps {
  const { account, preferences } = useApp();
  const [way, setWay] = useState<'join' | 'create'>('join');
  const [typedCode, setCode] = useState<string>();
  const [name, setName] = useState(initialName);
  const [airfield, setAirfield] = useState({ name: '', airfield_icao: '', lat: '', lon: '' });
  const attempt = useAttempt();
  const code = typedCode ?? linkedCode;
  const { preview, error: previewError, isLoading } = useInvitePreview(code);
  const existingMembership = preview?.membership;
  const recordName = way === 'join' ? preview?.member_name : undefined;
  const displayName = recordName ?? name;

  const enterClub = async (membership: Membership) => {
    preferences.set({ inviteCode: undefined });
    if (membership.club.id === account.store.getState().space?.clubId) onCurrentClub?.();
    else await account.enterClub(membership);
  };
  const enterExistingClub = useEffectEvent((membership: Membership) =>
    attempt.run(async () => {
      await enterClub(membership);
      say({ text: `You are already a member of ${membership.club.name}` });
    }),
  );
  useEffect(() => {
    if (existingMembership) void enterExistingClub(existingMembership);
  }, [existingMembership]);

  const submit = () =>
    attempt.run(async () => {
      const club = readAirfield(airfield);
      const problems = [
        ...fieldProblems({
          display_name: !displayName.trim() && 'Enter your name.',
          code: way === 'join' && !code.trim() && 'Enter the code from your invite.',
        }),
        ...(way === 'create' ? club.problems : []),
      ];
      if (problems.length > 0) return problems;
      const joined = await (way === 'join'
        ? account.joinClub({ code, display_name: displayName })
        : account.createClub({ ...club.details, display_name: displayName }));
      await enterClub(joined);
    });

  if (existingMembership || (isLoading && typedCode === undefined))
    return {
      title: 'Invite',
      failure: attempt.failureBeyond(),
      children: <Loading text="Checking your invite…" />,
    };

  return {
    title,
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
          {way === 'join' && (
            <Section>
              <TextField
                label="Invite code"
                as="figure"
                value={code}
                onChangeText={(text) => {
                  setCode(text);
                  attempt.clear();
                }}
                onSubmitEditing={submit}
                autoCapitalize="characters"
                autoCorrect={false}
                hint={`${INVITE_CODE_LENGTH} letters and digits, from your training head.`}
                error={attempt.errorAt('code') ?? previewError}
              />
            </Section>
          )}
          {way === 'join' && preview && (
            <ListRow
              label="You are invited to"
              title={preview.club_name}
              detail={rolesText(preview.roles)}
            />
          )}
          {recordName ? (
            <ListRow
              label="Your record"
              title={recordName}
              detail="The club already keeps this record. Joining makes it yours."
            />
          ) : (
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
