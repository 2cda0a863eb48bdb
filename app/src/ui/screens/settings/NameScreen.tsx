import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { editing } from '../../../application/records/writes.ts';
import { Panel, Section, TextField } from '../../components/index.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useForm } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';

export function NameScreen() {
  const { club, me } = useClub();
  const form = useForm('own-name', { display_name: me.display_name });
  const save = () =>
    form.submit({
      writes: [editing('members', me, { display_name: form.values.display_name.trim() })],
      text: 'Name saved',
    });
  return (
    <Screen
      title="Your name"
      context={club.name}
      draft={form}
      action={{ label: 'Save name', onPress: save }}
      failure={form.failureBeyond('display_name')}
    >
      <Panel>
        <Section>
          <TextField
            {...form.textField('display_name')}
            label="Name"
            maxLength={TEXT_LIMITS.name}
            autoComplete="name"
            autoCapitalize="words"
            onSubmitEditing={save}
            hint="It stands on your flights, grades and comments in this club."
          />
        </Section>
      </Panel>
    </Screen>
  );
}
