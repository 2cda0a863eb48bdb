import { readCount, readHours } from '@yawstring/format';
import { Platform, type TextInputProps } from 'react-native';
import { fieldProblems } from '../../state/attempts.ts';

// As in the records, a name that ends in `_min` holds a time; any other holds a count.
const isTime = (name: string) => name.endsWith('_min');

const readAmount = (name: string, text: string) =>
  (isTime(name) ? readHours : readCount)(text.trim() || '0');

function validateAmount(name: string, text: string): string | false {
  if (readAmount(name, text) === null)
    return isTime(name) ? 'Write hours like 4:30.' : 'Enter a whole number.';
  // Clock times are typed without the colon elsewhere in the app, so "630" is ambiguous.
  const [digits, hours, minutes] = /^(\d+)([0-5]\d)$/.exec(text.trim()) ?? [];
  return isTime(name) && !!digits && `Write ${hours}:${minutes} or ${digits}:00.`;
}

/** Typed counts and hours as numbers. An empty field is 0. */
export function readAmounts<Name extends string>(typed: Record<Name, string>) {
  const entries = Object.entries<string>(typed);
  return {
    amounts: Object.fromEntries(
      entries.map(([name, text]) => [name, readAmount(name, text) ?? 0]),
    ) as Record<Name, number>,
    problems: fieldProblems(
      Object.fromEntries(entries.map(([name, text]) => [name, validateAmount(name, text)])),
    ),
  };
}

/** How such a box looks. Hours need a keyboard with a colon. */
export const amountBox = (name: string) => ({
  as: 'code' as const,
  grow: 84,
  placeholder: isTime(name) ? '0:00' : '0',
  keyboardType: (isTime(name)
    ? Platform.select({ ios: 'numbers-and-punctuation', default: 'default' })
    : 'number-pad') as TextInputProps['keyboardType'],
});
