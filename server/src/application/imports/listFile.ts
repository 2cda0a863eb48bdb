import type { Readable } from 'node:stream';
import { UnreadableList } from '@yawstring/domain/flightLists/limits';
import type { Questions } from '@yawstring/domain/flightLists/questions';
import { readFlightList, type FlightList } from '@yawstring/domain/flightLists/readFlightList';

const ENCODINGS = [
  { value: 'windows-1252', label: 'Western European, Windows-1252' },
  { value: 'windows-1250', label: 'Central European, Windows-1250' },
  { value: 'utf-16', label: 'Unicode text, UTF-16' },
];

/** How .xlsx and .ods, .xls and PDF files begin. */
const NOT_CSV = ['504b0304', 'd0cf11e0', '25504446'];

async function* asText(bytes: AsyncIterable<Buffer>, encoding: string): AsyncIterable<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  let signature: string | undefined;
  for await (const piece of bytes) {
    if (NOT_CSV.includes((signature ??= piece.toString('hex', 0, 4))))
      throw new UnreadableList('This is a workbook or a PDF. Save the list as “CSV UTF-8”.');
    yield decoder.decode(piece, { stream: true });
  }
  yield decoder.decode();
}

/**
 * Reads the file as UTF-8, or as what the head has named. Bytes that do not fit are never replaced
 * or guessed at: the head is asked, and until then there is no list.
 */
export async function readListFile(
  bytes: Readable,
  namedEncoding: string | undefined,
  clubZone: string,
  questions: Questions,
): Promise<FlightList | undefined> {
  const subject = 'The file is not UTF-8, so its character set must be named.';
  const ask = () => questions.ask({ kind: 'encoding', subject, options: ENCODINGS });
  const encoding = (namedEncoding && ask().answer) || 'utf-8';
  try {
    return await readFlightList(asText(bytes, encoding), clubZone, questions);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    ask().answer = null;
    return undefined;
  } finally {
    bytes.destroy();
  }
}
