import type { Storage } from './ports.ts';

export async function readJson<Value>(storage: Storage, key: string): Promise<Value | undefined> {
  const [text] = await storage.read([key]);
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}

export const writeJson = (storage: Storage, key: string, value: unknown): Promise<void> =>
  storage.write([[key, JSON.stringify(value)]]);

/** For work whose failure loses nothing: it is tried again, or was only a convenience. */
export const ignoreFailure = (work: Promise<unknown>): Promise<void> =>
  work.then(
    () => undefined,
    () => undefined,
  );
