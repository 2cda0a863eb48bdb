import type { Problem } from '@yawstring/domain';
import { useRef, useState } from 'react';
import { Declined } from '../../application/backend.ts';

type Work = () => Promise<unknown>;

export interface Attempt {
  /** Runs the work unless it is already running, and keeps the problems that it returns or throws. */
  run(work: Work): Promise<void>;
  busy: boolean;
  problems: Problem[];
  /** The message that belongs beside a field. */
  errorAt(field: string): string | undefined;
  /** The message for the foot of the screen, given the fields that show their own. */
  failureBeyond(...shownFields: string[]): string | undefined;
  /** Drops the problems of these fields and of none; with no field named, all. */
  clear(...fields: string[]): void;
}

/** A local save is over before a spinner could be read. */
const BUSY_AFTER_MS = 150;

export function useAttempt(): Attempt {
  const [problems, setProblems] = useState<Problem[]>([]);
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const show = (found: Problem[]) =>
    setProblems((shown) => (shown.length + found.length === 0 ? shown : found));
  return {
    busy,
    problems,
    clear: (...fields) =>
      show(problems.filter(({ field }) => field && fields.length > 0 && !fields.includes(field))),
    errorAt: (field) => problems.find((problem) => problem.field === field)?.message,
    failureBeyond(...shownFields) {
      const unplaced = problems.find(({ field }) => !field || !shownFields.includes(field));
      return unplaced?.message ?? (problems.length > 0 ? 'Check what is marked above.' : undefined);
    },
    async run(work) {
      if (running.current) return;
      running.current = true;
      const timer = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
      try {
        const outcome = await work();
        show(Array.isArray(outcome) ? outcome : []);
      } catch (error) {
        show([
          error instanceof Declined ? error : { code: 'failed', message: (error as Error).message },
        ]);
      } finally {
        clearTimeout(timer);
        running.current = false;
        setBusy(false);
      }
    },
  };
}

/** The problems of a form, from a message or `false` for each field. */
export const fieldProblems = (messages: Record<string, string | false | undefined>): Problem[] =>
  Object.entries(messages).flatMap(([field, message]) =>
    message ? { field, code: 'invalid', message } : [],
  );
