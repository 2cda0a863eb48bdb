import { useNavigation } from '@react-navigation/native';
import type { Problem } from '@yawstring/domain';
import { useRef } from 'react';
import type { Write } from '../../application/records/writes.ts';
import { useSpace } from './app.ts';
import { useAttempt, type Attempt } from './attempts.ts';
import { useDraft, type Draft } from './drafts.ts';
import { saveForm, type Confirmation } from './saving.ts';

interface Submission extends Partial<Confirmation> {
  /** What the form itself could not read. With any, nothing is saved. */
  problems?: Problem[];
  writes: Write[];
  /** Where to go once it is saved; back, unless set. */
  next?: () => unknown;
}

type TextFieldName<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values] &
  string;

export interface Form<Values>
  extends Draft<Values>, Pick<Attempt, 'problems' | 'errorAt' | 'failureBeyond'> {
  textField(name: TextFieldName<Values>): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
  };
  submit(submission: Submission): Promise<void>;
}

/** A screen that saves records: its draft is kept, its problems stand by their fields, and it saves once. */
export function useForm<Values extends object>(name: string, initial: Values): Form<Values> {
  const space = useSpace();
  const navigation = useNavigation();
  const draft = useDraft(name, initial);
  const attempt = useAttempt();
  const saved = useRef(false);
  const change = (changes: Partial<Values>) => {
    if (saved.current) return;
    draft.change(changes);
    attempt.clear(...Object.keys(changes));
  };
  return {
    ...draft,
    ...attempt,
    change,
    textField: (field) => ({
      value: draft.values[field] as string,
      error: attempt.errorAt(field),
      onChangeText: (text) => change({ [field]: text } as Partial<Values>),
    }),
    submit: ({ problems = [], writes, text, undoable, next = navigation.goBack }) =>
      attempt.run(async () => {
        // The screen can still be tapped while it slides away.
        if (saved.current || problems.length > 0) return problems;
        const refused = await saveForm(space, writes, text ? { text, undoable } : undefined);
        if (refused.length > 0) return refused;
        saved.current = true;
        // The user may close the app once the screen changes, so the draft is deleted first.
        await draft.finish();
        await next();
      }),
  };
}
