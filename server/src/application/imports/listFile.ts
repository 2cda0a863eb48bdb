import type { Readable } from 'node:stream';
import { UnreadableList } from '@yawstring/domain/flightLists/limits';
import type { Questions } from '@yawstring/domain/flightLists/questions';
import { readFlightList, type FlightList } from '@yawstring/domain/flightLists/readFlightList';

const ENCODING_QUESTION = {
  kind: 'encoding' as const,
  subject: 'This file was not saved as “CSV UTF-8”. Which letters do its names use?',
  options: [
    { value: 'windows-1252', label: 'Western European: ä, é, ø' },
    { value: 'windows-1250', label: 'Central European: č, ł, ő' },
    { value: 'utf-16', label: 'Any, saved as “Unicode text”' },
  ],
};

/** The first 4 bytes, in hex, of ZIP (.xlsx, .ods), OLE (.xls) and PDF files. */
const BINARY_SIGNATURES = ['504b0304', 'd0cf11e0', '25504446'];

async function* decodeStream(
  byteStream: AsyncIterable<Buffer>,
  encoding: string,
): AsyncIterable<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  let isFirstChunk = true;
  for await (const chunk of byteStream) {
    if (isFirstChunk && BINARY_SIGNATURES.includes(chunk.toString('hex', 0, 4)))
      throw new UnreadableList('This is a workbook or a PDF. Save the list as “CSV UTF-8”.');
    isFirstChunk = false;
    yield decoder.decode(chunk, { stream: true });
  }
  yield decoder.decode();
}

/**
 * Decodes `byteStream` as `requestedEncoding` (default UTF-8) and parses it. On an invalid byte
 * sequence it adds an unanswered encoding question to `questions` and returns undefined.
 */
export async function readListFile(
  byteStream: Readable,
  requestedEncoding: string | undefined,
  clubZone: string,
  questions: Questions,
): Promise<FlightList | undefined> {
  const encoding = requestedEncoding ? questions.ask(ENCODING_QUESTION).answer : null;
  try {
    return await readFlightList(decodeStream(byteStream, encoding ?? 'utf-8'), clubZone, questions);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    questions.ask(ENCODING_QUESTION).answer = null;
    return undefined;
  } finally {
    byteStream.destroy();
  }
}
