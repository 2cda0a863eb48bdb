import type { ImportAnswers, ImportPreview } from '@yawstring/contract/imports';
import { useEffect, useRef, useState } from 'react';
import { Declined } from '../../../application/backend.ts';
import type { FlightListImport } from '../../../application/files/flightListImport.ts';

interface PreviewState {
  /** The answers sent with the last completed request. */
  answers?: ImportAnswers;
  preview?: ImportPreview;
  error?: Error;
  /** The keys of all questions that were ever unanswered, so that an answer does not move them. */
  askedKeys: ReadonlySet<string>;
}

/** Fetches the preview of `list`, and refetches after each answer. Requests run sequentially. */
export function usePreview(list: FlightListImport) {
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const [state, setState] = useState<PreviewState>({ askedKeys: new Set() });
  const lastRequest = useRef<Promise<void>>(Promise.resolve());

  useEffect(() => {
    let isCancelled = false;
    lastRequest.current = lastRequest.current.then(async () => {
      if (isCancelled) return;
      try {
        const preview = await list.preview(answers);
        const openKeys = preview.questions
          .filter(({ answer }) => answer === null)
          .map(({ key }) => key);
        setState(({ askedKeys }) => ({
          answers,
          preview,
          askedKeys: new Set([...askedKeys, ...openKeys]),
        }));
      } catch (error) {
        setState((previous) => ({ ...previous, answers, error: error as Error }));
      }
    });
    return () => {
      isCancelled = true;
    };
  }, [list, answers]);

  const isLoading = state.answers !== answers;
  const error = isLoading ? undefined : state.error;
  const isStale = isLoading || error !== undefined;
  return {
    preview: state.preview,
    askedKeys: state.askedKeys,
    answers,
    isLoading,
    errorMessage: error?.message,
    isRetryable: !(error instanceof Declined && error.isFinal),
    questions: (state.preview?.questions ?? []).map((question) =>
      isStale ? { ...question, answer: answers[question.key] ?? question.answer } : question,
    ),
    onAnswer: (key: string, answer: string) =>
      setAnswers((previous) => ({ ...previous, [key]: answer })),
    retry: () => setAnswers((previous) => ({ ...previous })),
  };
}
