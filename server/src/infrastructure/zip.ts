import { Zip, ZipDeflate } from 'fflate';

export type ArchivedFile = [path: string, content: string | AsyncIterable<string>];

/** A ZIP archive as a stream. Each piece of content is asked for only when the last has been taken. */
export async function* zipped(files: AsyncIterable<ArchivedFile>): AsyncIterable<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) ready.push(chunk);
  });
  for await (const [path, content] of files) {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    for await (const piece of typeof content === 'string' ? [content] : content) {
      file.push(Buffer.from(piece));
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
