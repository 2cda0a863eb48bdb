import { readCount, readHours } from '@yawstring/format';
import { Platform, type TextInputProps } from 'react-native';
import { fieldProblems } from '../../state/attempts.ts';

// As in the records, a name that ends in `_min` holds a time; any other holds a count.
const isTime = (name: string) => name.endsWith('_min');

/** Typed counts and hours as numbers. An empty box is 0. */
export function readAmounts<Name extends string>(typed: Record<Name, string>) {
  const read = Object.entries<string>(typed).map(
    ([name, text]) => [name, (isTime(name) ? readHours : readCount)(text.trim() || '0')] as const,
  );
  return {
    amounts: Object.fromEntries(read.map(([name, amount]) => [name, amount ?? 0])) as Record<
      Name,
      number
    >,
    problems: fieldProblems(
      Object.fromEntries(
        read.map(([name, amount]) => [
          name,
          amount === null && (isTime(name) ? 'Write hours like 4:30.' : 'Enter a whole number.'),
        ]),
      ),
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
