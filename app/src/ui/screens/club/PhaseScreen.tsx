import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { editing } from '../../../application/records/writes.ts';
import { Panel, Section, TextField } from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useForm } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';

export function PhaseScreen({ route }: ScreenProps<'Phase'>) {
  const phase = Number(route.params.phase);
  const { club, syllabus } = useClub();
  const titles = club.phase_titles;
  const form = useForm(`phase/${phase}`, { title: titles[phase - 1] ?? '' });
  if (!syllabus.some((exercise) => exercise.phase === phase)) return <AbsentScreen title="Phase" />;

  const phase_titles = Array.from({ length: Math.max(phase, titles.length) }, (_, index) =>
    index + 1 === phase ? form.values.title.trim() : (titles[index] ?? ''),
  );
  return (
    <Screen
      title={`Phase ${phase}`}
      context={club.name}
      draft={form}
      failure={form.failureBeyond()}
      action={{
        label: 'Save title',
        onPress: () => form.submit({ writes: [editing('clubs', club, { phase_titles })] }),
      }}
    >
      <Panel>
        <Section>
          <TextField {...form.textField('title')} label="Title" maxLength={TEXT_LIMITS.name} />
        </Section>
      </Panel>
    </Screen>
  );
}
