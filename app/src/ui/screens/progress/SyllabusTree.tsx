import type { Exercise } from '@yawstring/contract';
import { isComplete, formatPhaseHeading, phasesOf, type CurrentGrades } from '@yawstring/domain';
import type { ReactElement, ReactNode } from 'react';
import { Fold, Panel } from '../../components/index.ts';
import { useClub } from '../../state/records.ts';

export const countComplete = (exercises: readonly Exercise[], grades: CurrentGrades): number =>
  exercises.filter((exercise) => isComplete(exercise, grades)).length;

interface Props {
  grades: CurrentGrades;
  draw: (exercise: Exercise) => ReactElement;
  openPhase?: number;
  /** Beside each phase's heading, open or not. */
  drawForPhase?: (phase: number, exercises: Exercise[]) => ReactNode;
}

export function SyllabusTree({ grades, draw, openPhase, drawForPhase }: Props) {
  const { club, syllabus } = useClub();
  return (
    <Panel
      title="Syllabus"
      note={`${countComplete(syllabus, grades)} of ${syllabus.length} complete`}
    >
      {phasesOf(syllabus).map(({ phase, exercises }) => (
        <Fold
          key={phase}
          title={formatPhaseHeading(club, phase)}
          note={`${countComplete(exercises, grades)}/${exercises.length}`}
          startsOpen={phase === openPhase}
          actions={drawForPhase?.(phase, exercises)}
        >
          {exercises.map(draw)}
        </Fold>
      ))}
    </Panel>
  );
}
