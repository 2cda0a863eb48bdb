import { levelOf, nextPhase, phaseTitle, type CurrentGrades } from '@yawstring/domain';
import { counted } from '@yawstring/format';
import { Inline, Meter, Panel, Section, Text } from '../../components/index.ts';
import { useClub, type ClubView } from '../../state/records.ts';
import { countComplete } from './SyllabusTree.tsx';

/** "Level 2 · Launch, circuit, landing". */
export function levelText({ club, syllabus }: ClubView, grades: CurrentGrades): string {
  const phase = nextPhase(syllabus, grades);
  return `Level ${levelOf(syllabus, grades)} · ${phase ? phaseTitle(club, phase) : 'Last phase complete'}`;
}

export function LevelPanel({ grades }: { grades: CurrentGrades }) {
  const { syllabus } = useClub();
  const phase = nextPhase(syllabus, grades);
  const exercises = phase ? syllabus.filter((exercise) => exercise.phase === phase) : syllabus;
  const complete = countComplete(exercises, grades);
  const left = counted(exercises.length - complete, 'exercise');
  return (
    <Panel>
      <Section>
        <Inline spread style={{ alignItems: 'baseline' }}>
          <Text as="hero" ink="go">
            Level {levelOf(syllabus, grades)}
          </Text>
          <Text as="code">
            {complete} of {exercises.length}
          </Text>
        </Inline>
        <Text as="secondary">
          {phase
            ? `${left} to go before level ${phase + 1}`
            : complete < exercises.length
              ? `${left} still open in earlier phases`
              : 'The whole syllabus is complete'}
        </Text>
        <Meter label="This level" share={complete / exercises.length} />
      </Section>
    </Panel>
  );
}
