import type { ImportQuestion } from '@yawstring/contract/imports';
import { useState } from 'react';
import { ListRow, Options, Picker, Section, Text } from '../../components/index.ts';
import { useClub } from '../../state/records.ts';

const SHOWN_AT_A_TIME = 15;
const WITH_FEW_ANSWERS = ['encoding', 'dates', 'launch', 'seating'];

export type OnAnswer = (key: string, answer: string) => void;

function formatLabel({ kind, subject }: ImportQuestion): string {
  if (kind === 'person') return `Who is ${subject}?`;
  if (kind === 'aircraft') return `Which aircraft is ${subject}?`;
  if (kind === 'column') return `Column for ${subject.toLowerCase()}`;
  return subject;
}

function QuestionField({ question, onAnswer }: { question: ImportQuestion; onAnswer: OnAnswer }) {
  const { members, aircraft } = useClub();
  const { key, kind, subject, options, answer } = question;
  const fieldProps = {
    label: formatLabel(question),
    value: answer ?? undefined,
    onChoose: (value: string) => onAnswer(key, value),
  };
  if (WITH_FEW_ANSWERS.includes(kind))
    return (
      <Section>
        <Text as="strong" aria-hidden>
          {subject}
        </Text>
        <Options {...fieldProps} options={options} />
      </Section>
    );

  const clubOptions = [
    ...(kind === 'person'
      ? members.map((each) => ({ value: each.id, label: each.display_name }))
      : []),
    ...(kind === 'aircraft'
      ? aircraft.map((each) => ({ value: each.id, label: each.registration }))
      : []),
  ].filter((known) => !options.some(({ value }) => value === known.value));
  return <Picker {...fieldProps} searchLabel="Search" options={[...options, ...clubOptions]} />;
}

/** Rows of a panel. A first import can bring hundreds of names, so they come a few at a time. */
export function ImportQuestions({
  questions,
  onAnswer,
}: {
  questions: ImportQuestion[];
  onAnswer: OnAnswer;
}) {
  const [most, setMost] = useState(SHOWN_AT_A_TIME);
  return (
    <>
      {questions.slice(0, most).map((question) => (
        <QuestionField key={question.key} question={question} onAnswer={onAnswer} />
      ))}
      {questions.length > most && (
        <ListRow
          title={`${questions.length - most} more`}
          mark="plus"
          onPress={() => setMost(most + 2 * SHOWN_AT_A_TIME)}
        />
      )}
    </>
  );
}
