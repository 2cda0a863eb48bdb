import type { ImportAnswers, ImportQuestion } from '@yawstring/contract/imports';
import { MOST_QUESTIONS, UnreadableList } from './limits.ts';

export const LEAVE_OUT = { value: 'skip', label: 'Leave these flights out' };

/** These differ from file to file, and a wrong one would go unnoticed. */
const NEVER_REMEMBERED = ['encoding', 'dates'];
const LONGEST_TOPIC = 90;

interface Asking extends Pick<ImportQuestion, 'kind' | 'subject' | 'options'> {
  /** Tells this question from the others of its kind. */
  topic?: string;
  assumed?: string;
  /** For answers that are too many to list. */
  alsoAccepts?: (answer: string) => boolean;
}

/** Everything that reading one file has to ask, with the head's answers so far. */
export class Questions {
  private readonly asked = new Map<string, ImportQuestion>();

  constructor(
    private readonly given: ImportAnswers = {},
    private readonly remembered: ImportAnswers = {},
  ) {}

  get all(): ImportQuestion[] {
    return [...this.asked.values()];
  }

  ask({ topic, assumed, alsoAccepts, ...question }: Asking): ImportQuestion {
    const { kind, options } = question;
    const key =
      topic === undefined ? kind : `${kind}:${[...topic].slice(0, LONGEST_TOPIC).join('')}`;
    let asked = this.asked.get(key);
    if (!asked) {
      if (this.asked.size >= MOST_QUESTIONS)
        throw new UnreadableList(
          `This list has more than ${MOST_QUESTIONS.toLocaleString('en')} unknown names and codes. Check its headings, or export one year at a time.`,
        );
      const answer = [this.given[key], this.remembered[key]].find(
        (each) => each && (options.some(({ value }) => value === each) || alsoAccepts?.(each)),
      );
      this.asked.set(key, (asked = { ...question, key, answer: answer ?? assumed ?? null }));
    }
    return asked;
  }

  /** Drops a question that turned out not to matter, unless the head has touched it. */
  withdraw({ key }: ImportQuestion): void {
    if (!this.given[key]) this.asked.delete(key);
  }

  /** The club's earlier answers, with those given for this file. */
  toRemember(): ImportAnswers {
    const fresh = this.all
      .filter(
        ({ key, kind, answer }) => answer === this.given[key] && !NEVER_REMEMBERED.includes(kind),
      )
      .map(({ key, answer }) => [key, answer]);
    return { ...this.remembered, ...Object.fromEntries(fresh) };
  }
}
