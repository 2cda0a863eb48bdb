import { text } from 'node:stream/consumers';
import { UnreadableList } from '@yawstring/domain/flightLists/limits';
import type { Questions } from '@yawstring/domain/flightLists/questions';

const ENCODINGS = [
  { value: 'windows-1252', label: 'Western European, Windows-1252' },
  { value: 'windows-1250', label: 'Central European, Windows-1250' },
  { value: 'utf-16', label: 'Unicode text, UTF-16' },
];

/** How .xlsx and .ods, .xls and PDF files begin. */
const NOT_CSV = ['504b0304', 'd0cf11e0', '25504446'];

/**
 * The file as text: UTF-8, or what the head has named. Bytes that do not fit are never replaced or
 * guessed at; the head is asked, and until then there is no text.
 */
export async function listText(
  bytes: Buffer,
  namedEncoding: string | undefined,
  questions: Questions,
): Promise<string | undefined> {
  if (NOT_CSV.includes(bytes.toString('hex', 0, 4)))
    throw new UnreadableList('This is a workbook or a PDF. Save the list as “CSV UTF-8”.');
  const ask = () =>
    questions.ask({
      kind: 'encoding',
      subject: 'The file is not UTF-8, so its character set must be named.',
      options: ENCODINGS,
    });
  const decoder = new TextDecoderStream((namedEncoding && ask().answer) || 'utf-8', {
    fatal: true,
  });
  try {
    return await text(new Blob([bytes]).stream().pipeThrough(decoder));
  } catch {
    ask().answer = null;
    return undefined;
  }
}
