import { useRef, useState } from 'react';
import { ignoreFailure } from '../../application/storedJson.ts';
import { useSpace } from './app.ts';
import { addDraftChanges, getDraftChanges, type StoredDraft } from './storedDraft.ts';

export interface Draft<Values> {
  values: Values;
  /** What the user has changed. */
  changes: Partial<Values>;
  change(changes: Partial<Values>): void;
  /** It was found half-filled when the screen opened. */
  restored: boolean;
  /** Empties the form. */
  discard(): void;
  /** After a save: drops the stored copy and leaves the closing screen as it is. */
  finish(): Promise<void>;
}

export const getDraftKey = (name: string): string => `draft/${name}`;

/** A form's values, stored at every change so that they survive going back or closing the app. */
export function useDraft<Values extends object>(name: string, initial: Values): Draft<Values> {
  const { memos } = useSpace();
  const key = getDraftKey(name);
  const [draft, setDraft] = useState(() => (memos.get(key) ?? {}) as StoredDraft<Values>);
  const [restored, setRestored] = useState(() => memos.get(key) !== undefined);
  const latest = useRef(draft);
  const changes = getDraftChanges(draft, initial);
  const finish = () => ignoreFailure(memos.set(key, undefined));
  return {
    values: { ...initial, ...changes },
    changes,
    restored,
    finish,
    change(more) {
      setDraft((latest.current = addDraftChanges(latest.current, more, initial)));
      void ignoreFailure(memos.set(key, latest.current));
    },
    discard() {
      setDraft((latest.current = {}));
      setRestored(false);
      void finish();
    },
  };
}
