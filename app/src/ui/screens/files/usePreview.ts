import type { ImportAnswers, ImportPreview } from '@yawstring/contract/imports';
import { useEffect, useRef, useState } from 'react';
import type { FlightListImport } from '../../../application/files/flightListImport.ts';

interface Reading {
  /** The answers that it was made with. */
  answers?: ImportAnswers;
  preview?: ImportPreview;
  failure?: string;
  /** The questions that have been open. They keep their place on the screen once answered. */
  raised: ReadonlySet<string>;
}

/** What importing the list would do. It is read again after each answer, one reading at a time. */
export function usePreview(list: FlightListImport) {
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const [reading, setReading] = useState<Reading>({ raised: new Set() });
  const lastRequest = useRef<Promise<void>>(Promise.resolve());

  useEffect(() => {
    let wanted = true;
    lastRequest.current = lastRequest.current.then(async () => {
      if (!wanted) return;
      try {
        const preview = await list.preview(answers);
        const open = preview.questions.flatMap(({ key, answer }) => (answer === null ? key : []));
        setReading(({ raised }) => ({ answers, preview, raised: new Set([...raised, ...open]) }));
      } catch (error) {
        setReading((last) => ({ ...last, answers, failure: (error as Error).message }));
      }
    });
    return () => void (wanted = false);
  }, [list, answers]);

  const isReading = reading.answers !== answers;
  return {
    ...reading,
    answers,
    isReading,
    failure: isReading ? undefined : reading.failure,
    questions: (reading.preview?.questions ?? []).map((question) => ({
      ...question,
      answer: ((isReading || reading.failure) && answers[question.key]) || question.answer,
    })),
    onAnswer: (key: string, answer: string) => setAnswers((given) => ({ ...given, [key]: answer })),
    retry: () => setAnswers((given) => ({ ...given })),
  };
}
