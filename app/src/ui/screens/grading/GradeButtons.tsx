import type { Exercise, GradeLetter } from '@yawstring/contract';
import { GRADE_LETTERS } from '@yawstring/contract/terms';
import { target } from '@yawstring/tokens';
import { Inline, OptionCard, Section, Stack, Text } from '../../components/index.ts';
import { textWidth } from '../../theme/theme.ts';
import { ExerciseName, exerciseName, GRADE_LOOKS, GradePill } from './gradeLooks.tsx';

interface ButtonsProps {
  exercise: Exercise;
  chosen: GradeLetter | undefined;
  /** Tapping the chosen grade again gives null. */
  onChoose: (grade: GradeLetter | null) => void;
}

export function GradeButtons({ exercise, chosen, onChoose }: ButtonsProps) {
  return (
    <Inline role="radiogroup" aria-label={exerciseName(exercise)}>
      {GRADE_LETTERS.map((grade) => {
        const { name, short, ink } = GRADE_LOOKS[grade];
        const textInk = grade === chosen ? 'onAccent' : 'ink';
        return (
          <OptionCard
            key={grade}
            aria-label={`${grade} ${name}`}
            chosen={grade === chosen}
            ink={ink}
            onPress={() => onChoose(grade === chosen ? null : grade)}
            style={{ minHeight: target.grade, flexBasis: textWidth(58), paddingHorizontal: 0 }}
          >
            <Text as="button" ink={textInk} align="center">
              {grade}
            </Text>
            <Text as="caption" ink={textInk} align="center">
              {short}
            </Text>
          </OptionCard>
        );
      })}
    </Inline>
  );
}

export function GradeRow({
  was,
  lockedBecause,
  ...buttons
}: ButtonsProps & { was: GradeLetter | undefined; lockedBecause?: string }) {
  return (
    <Section>
      <Inline>
        <Stack grow={150}>
          <Text as="strong">
            <ExerciseName exercise={buttons.exercise} />
          </Text>
        </Stack>
        {lockedBecause ? (
          <GradePill grade={buttons.chosen} />
        ) : (
          <Text as="label">{was ? `Was ${was}` : 'New'}</Text>
        )}
      </Inline>
      {lockedBecause ? <Text as="secondary">{lockedBecause}</Text> : <GradeButtons {...buttons} />}
    </Section>
  );
}
