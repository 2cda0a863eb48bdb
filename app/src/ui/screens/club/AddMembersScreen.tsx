import type { Role } from '@yawstring/contract';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { isHead } from '@yawstring/domain';
import { counted, folded, readNameList } from '@yawstring/format';
import { useMemo } from 'react';
import { adding } from '../../../application/records/writes.ts';
import {
  FirstFew,
  ListRow,
  Options,
  Panel,
  Pill,
  Section,
  TextField,
} from '../../components/index.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { fieldProblems } from '../../state/attempts.ts';
import { useForm } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import { ROLE_OR_NONE_OPTIONS, rolesText } from './roleNames.ts';

const LONGEST_LIST = 20_000;

export function AddMembersScreen() {
  const { device } = useSpace();
  const { club, me, members } = useClub();
  const form = useForm('members/new', { list: '', role: 'student' as Role | null });
  const { list, role } = form.values;
  const roles = role ? [role] : [];
  const tooLong =
    list.length > LONGEST_LIST &&
    `Paste at most ${LONGEST_LIST.toLocaleString('en')} characters at a time.`;
  const known = useMemo(
    () => new Set(members.map((member) => folded(member.display_name))),
    [members],
  );
  const names = tooLong ? [] : readNameList(list);
  const newNames = names.filter((name) => !known.has(folded(name)));
  const overlong = newNames.find((name) => name.length > TEXT_LIMITS.name);
  const who = counted(newNames.length, rolesText(roles).toLowerCase());

  const save = () =>
    form.submit({
      problems: fieldProblems({
        list:
          tooLong ||
          (overlong && `“${overlong.slice(0, 30)}…” is too long for a name.`) ||
          (newNames.length === 0 &&
            (names.length > 0
              ? 'These people are members already. Give a namesake a middle initial.'
              : 'Enter a name.')),
      }),
      writes: newNames.map((display_name) =>
        adding('members', { id: device.newId(), display_name, roles }),
      ),
      text: `${who} added`,
    });

  return (
    <Screen
      title="Add by name"
      context={club.name}
      draft={form}
      action={{ label: newNames.length > 0 ? `Add ${who}` : 'Add', onPress: save }}
      failure={form.failureBeyond('list')}
    >
      <Panel>
        <Section>
          <TextField
            {...form.textField('list')}
            label="Names"
            multiline
            autoCapitalize="words"
            autoCorrect={false}
            hint="One to a line. They need no phone: an invite can hand each their record later."
          />
        </Section>
        {isHead(me) && (
          <Section>
            <Options
              labelled
              label="Add as"
              options={ROLE_OR_NONE_OPTIONS.filter(({ value }) => value !== 'head')}
              value={role}
              onChoose={(chosen) => form.change({ role: chosen })}
            />
          </Section>
        )}
      </Panel>
      {names.length > 0 && (
        <Panel title="Read as" note={`${newNames.length} new`}>
          <FirstFew
            items={names}
            count={30}
            draw={(name) => (
              <ListRow
                key={name}
                title={name}
                trailing={known.has(folded(name)) && <Pill ink="caution">Already here</Pill>}
              />
            )}
          />
        </Panel>
      )}
    </Screen>
  );
}
