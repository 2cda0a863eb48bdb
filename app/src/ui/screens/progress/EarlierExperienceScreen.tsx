import type { Exercise, Member } from '@yawstring/contract';
import type { CurrentGrades, Timeline } from '@yawstring/domain';
import { useMemo } from 'react';
import {
  Button,
  DateField,
  FieldRow,
  Options,
  Panel,
  Section,
  Text,
  TextField,
} from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useForm } from '../../state/forms.ts';
import { useClub, useWholeRecord } from '../../state/records.ts';
import { amountBox } from '../club/amounts.ts';
import { LAUNCH_OPTIONS } from '../flights/flightWords.ts';
import { GradeRow } from '../grading/GradeButtons.tsx';
import {
  carriedGrades,
  formOfExperience,
  readExperienceForm,
  type ExperienceForm,
} from './earlierExperience.ts';
import { countComplete, SyllabusTree } from './SyllabusTree.tsx';

const TITLE = 'Earlier experience';
const AMOUNTS = {
  dual_launches: 'Dual launches',
  dual_min: 'Dual hours',
  solo_launches: 'Solo launches',
  solo_min: 'Solo hours',
};

function ExperienceEntry({ member, timeline }: { member: Member; timeline: Timeline }) {
  const club = useClub();
  const form = useForm(`experience/${member.id}`, formOfExperience(member));
  const carried = useMemo(() => carriedGrades(timeline, club.rows), [timeline, club.rows]);
  const entered = {
    ...Object.fromEntries([...carried].map(([id, { grade }]) => [id, grade])),
    ...form.values.grades,
  };
  const grades = Object.fromEntries(
    Object.entries(entered).filter(([, grade]) => grade),
  ) as CurrentGrades;
  const give = (more: ExperienceForm['grades']) =>
    form.change({ grades: { ...form.values.grades, ...more } });
  const amount = (name: keyof typeof AMOUNTS) => (
    <TextField {...form.textField(name)} {...amountBox(name)} label={AMOUNTS[name]} grow={112} />
  );

  const wholePhase = (phase: number, exercises: Exercise[]) => {
    const done = countComplete(exercises, grades) === exercises.length;
    const label = done ? 'Clear' : 'All done';
    return (
      <Button
        label={label}
        spoken={`Phase ${phase}: ${label}`}
        onPress={() =>
          give(
            Object.fromEntries(
              exercises.map(({ id, required_grade }) => [
                id,
                done ? null : grades[id] === 'M' ? 'M' : required_grade,
              ]),
            ),
          )
        }
      />
    );
  };

  return (
    <Screen
      title={TITLE}
      context={member.display_name}
      draft={form}
      failure={form.failureBeyond(...Object.keys(AMOUNTS), 'last_flight_on')}
      action={{
        label: 'Save experience',
        onPress: () =>
          form.submit({
            ...readExperienceForm(form.values, member, timeline, club),
            text: 'Earlier experience saved',
          }),
      }}
    >
      <Panel title="From the old logbook">
        <Section>
          <FieldRow>
            {amount('dual_launches')}
            {amount('dual_min')}
          </FieldRow>
          <FieldRow>
            {amount('solo_launches')}
            {amount('solo_min')}
          </FieldRow>
        </Section>
        <Section>
          <Options
            labelled
            label="Launched by"
            cardWidth={80}
            options={[...LAUNCH_OPTIONS, { value: null, label: 'Mixed' }]}
            value={form.values.launch}
            onChoose={(launch) => form.change({ launch })}
          />
        </Section>
        <DateField
          label="Last flight"
          value={form.values.last_flight_on}
          today={club.today}
          error={form.errorAt('last_flight_on')}
          onChange={(last_flight_on) => form.change({ last_flight_on })}
        />
      </Panel>
      <Text as="secondary">
        Carry over a whole phase, or open it to grade each exercise. Grades given in this club
        always count as later.
      </Text>
      <SyllabusTree
        grades={grades}
        drawForPhase={wholePhase}
        draw={(exercise) => (
          <GradeRow
            key={exercise.id}
            exercise={exercise}
            was={carried.get(exercise.id)?.grade}
            chosen={grades[exercise.id]}
            onChoose={(grade) => give({ [exercise.id]: grade })}
          />
        )}
      />
    </Screen>
  );
}

export function EarlierExperienceScreen({ route }: ScreenProps<'EarlierExperience'>) {
  const { studentId } = route.params;
  const member = useClub().rows.find('members', studentId);
  const record = useWholeRecord(studentId);
  return member && record ? (
    <ExperienceEntry member={member} timeline={record.timeline} />
  ) : (
    <AbsentScreen title={TITLE} loading={!record} />
  );
}
