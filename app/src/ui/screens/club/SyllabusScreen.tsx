import type { Exercise } from '@yawstring/contract';
import { bySyllabusOrder, formatPhaseHeading, phasesOf } from '@yawstring/domain';
import { useState } from 'react';
import { editing } from '../../../application/records/writes.ts';
import {
  Button,
  ButtonRow,
  Fold,
  IconButton,
  ListRow,
  Panel,
  Section,
  Text,
  Toggle,
} from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { useClub } from '../../state/records.ts';
import { saveAtOnce } from '../../state/saving.ts';
import { ExerciseName } from '../grading/gradeLooks.tsx';

export function SyllabusScreen({ navigation }: ScreenProps<'Syllabus'>) {
  const space = useSpace();
  const { club, syllabus, rows } = useClub();
  const [ordering, setOrdering] = useState(false);
  const archived = rows
    .all('exercises')
    .filter((exercise) => exercise.archived && !exercise.deleted)
    .sort(bySyllabusOrder);

  const move = (exercise: Exercise, step: number) => {
    const inPhase = syllabus.filter(({ phase }) => phase === exercise.phase);
    const moved = inPhase.filter((other) => other !== exercise);
    moved.splice(Math.max(0, inPhase.indexOf(exercise) + step), 0, exercise);
    return saveAtOnce(
      space,
      moved.map((each, index) => editing('exercises', each, { order: index + 1 })),
    );
  };
  const approve = async () =>
    (await saveAtOnce(space, [editing('clubs', club, { syllabus_checked: true })])) &&
    navigation.goBack();
  const row = (exercise: Exercise) => (
    <ListRow
      key={exercise.id}
      title={<ExerciseName exercise={exercise} />}
      detail={exercise.required_grade === 'M' && 'Must be mastered'}
      onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}
      actions={
        ordering &&
        !exercise.archived && (
          <>
            <IconButton
              outlined
              icon="arrow-up"
              label={`Move ${exercise.code} up`}
              onPress={() => move(exercise, -1)}
            />
            <IconButton
              outlined
              icon="arrow-down"
              label={`Move ${exercise.code} down`}
              onPress={() => move(exercise, 1)}
            />
          </>
        )
      }
    />
  );

  return (
    <Screen
      title="Syllabus"
      context={club.name}
      action={!club.syllabus_checked && { label: 'Looks right', icon: 'check', onPress: approve }}
    >
      <Text as="secondary">
        Each complete phase is a level, and the first solo follows phase 2. No change here loses a
        grade.
      </Text>
      <Panel>
        <Toggle title="Change the order" on={ordering} onChange={setOrdering} />
      </Panel>
      {phasesOf(syllabus).map(({ phase, exercises }) => (
        <Panel key={phase} title={formatPhaseHeading(club, phase)} note={exercises.length}>
          {exercises.map(row)}
          <Section>
            <ButtonRow>
              <Button
                icon="plus"
                label="Add exercise"
                spoken={`Add exercise to phase ${phase}`}
                onPress={() => navigation.navigate('Exercise', { phase: String(phase) })}
              />
              <Button
                label="Rename"
                spoken={`Rename phase ${phase}`}
                onPress={() => navigation.navigate('Phase', { phase: String(phase) })}
              />
            </ButtonRow>
          </Section>
        </Panel>
      ))}
      <Button
        icon="plus"
        label="Start a new phase"
        onPress={() => navigation.navigate('Exercise')}
      />
      {archived.length > 0 && (
        <Panel>
          <Fold title="Archived" note={String(archived.length)}>
            {archived.map(row)}
          </Fold>
        </Panel>
      )}
    </Screen>
  );
}
