import { HIGHEST_PHASE, TEXT_LIMITS } from '@yawstring/contract/terms';
import { formatPhaseHeading, isActiveStudent, levelOf } from '@yawstring/domain';
import { counted, folded, toIso } from '@yawstring/format';
import { useState } from 'react';
import { adding, editing } from '../../../application/records/writes.ts';
import { Button, Options, Panel, Picker, Section, TextField } from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { fieldProblems } from '../../state/attempts.ts';
import { useForm } from '../../state/forms.ts';
import { useClub, useSummaries } from '../../state/records.ts';
import { GRADE_LOOKS } from '../grading/gradeLooks.tsx';
import { HistoryRow } from '../history/HistoryRow.tsx';

const REQUIRED_GRADES = (['S', 'M'] as const).map((value) => ({
  value,
  label: GRADE_LOOKS[value].name,
}));

export function ExerciseScreen({ route }: ScreenProps<'Exercise'>) {
  const { exerciseId, phase: phaseParam } = route.params ?? {};
  const space = useSpace();
  const { club, members, syllabus, rows } = useClub();
  const getSummary = useSummaries();
  const [id] = useState(() => exerciseId ?? space.device.newId());
  const exercise = rows.find('exercises', exerciseId);
  const newPhase = Math.min(
    HIGHEST_PHASE,
    Math.max(exercise?.phase ?? 0, (syllabus.at(-1)?.phase ?? 0) + 1),
  );
  const phases = Array.from({ length: newPhase }, (_, index) => ({
    value: String(index + 1),
    label: formatPhaseHeading(club, index + 1),
  }));
  const form = useForm(`exercise/${exerciseId ?? 'new'}`, {
    code: exercise?.code ?? '',
    title: exercise?.title ?? '',
    phase:
      exercise?.phase ??
      (phases.some(({ value }) => value === phaseParam) ? Number(phaseParam) : newPhase),
    required_grade: exercise?.required_grade ?? 'S',
  });
  if (exerciseId && !exercise) return <AbsentScreen title="Exercise" />;

  const fields = { ...form.values, code: form.values.code.trim(), title: form.values.title.trim() };
  const { code, phase } = fields;
  // A new exercise's draft stores its preset phase, since it can be reopened from another phase.
  const draftPhase = exercise ? {} : { phase };
  // A new or moved exercise goes to the end of its phase, whatever its code.
  const order =
    exercise?.phase === phase
      ? exercise.order
      : 1 +
        Math.max(
          0,
          ...rows
            .all('exercises')
            .filter((other) => other.phase === phase)
            .map((other) => other.order),
        );
  const editedSyllabus = [...syllabus.filter((other) => other.id !== id), { ...fields, id }];
  const demotedCount = members.filter(isActiveStudent).filter((student) => {
    const { grades } = getSummary(student.id);
    return levelOf(editedSyllabus, grades) < levelOf(syllabus, grades);
  }).length;
  const saveExercise = (text: string, status?: { archived: boolean }) =>
    form.submit({
      problems: fieldProblems({
        code:
          !status?.archived &&
          syllabus.some((other) => other.id !== id && folded(other.code) === folded(code)) &&
          `Another exercise has the code ${code}.`,
      }),
      writes: [
        exercise
          ? editing('exercises', exercise, { ...fields, ...status, order })
          : adding('exercises', { ...fields, id, order, added_at: toIso(space.backend.now()) }),
      ],
      text,
      undoable: !!status,
    });

  return (
    <Screen
      title={exercise ? `Exercise ${exercise.code}` : 'New exercise'}
      context={exercise?.archived ? 'Archived' : club.name}
      draft={form}
      action={{ label: 'Save exercise', onPress: () => saveExercise(`${code} saved`) }}
      warnings={[
        demotedCount > 0 &&
          `${exercise?.archived ? 'Putting it back' : 'This'} lowers the level of ${counted(demotedCount, 'student')} until they complete it.`,
      ]}
      failure={form.failureBeyond('code', 'title')}
    >
      <Panel>
        <Section>
          <TextField
            {...form.textField('code')}
            onChangeText={(text) => form.change({ ...draftPhase, code: text })}
            label="Code"
            as="code"
            maxLength={TEXT_LIMITS.code}
            autoCorrect={false}
            hint="Such as B7 or 9a."
          />
        </Section>
        <Section>
          <TextField
            {...form.textField('title')}
            onChangeText={(text) => form.change({ ...draftPhase, title: text })}
            label="Title"
            maxLength={TEXT_LIMITS.title}
          />
        </Section>
        <Picker
          label="Phase"
          searchLabel="Find a phase"
          options={phases}
          value={String(phase)}
          onChoose={(chosen) => form.change({ phase: Number(chosen) })}
        />
        <Section>
          <Options
            labelled
            label="Complete when"
            options={REQUIRED_GRADES}
            value={fields.required_grade}
            onChoose={(required_grade) => form.change({ required_grade })}
          />
        </Section>
        {exercise && <HistoryRow table="exercises" id={id} />}
      </Panel>
      {exercise && (
        <Button
          look={exercise.archived ? 'outline' : 'danger'}
          icon="archive"
          label={exercise.archived ? 'Put back in the syllabus' : 'Archive exercise'}
          onPress={() =>
            saveExercise(
              `${code} ${exercise.archived ? 'is back' : 'archived. Its grades stay.'}`,
              { archived: !exercise.archived },
            )
          }
        />
      )}
    </Screen>
  );
}
