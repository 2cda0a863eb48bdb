import type { Storage } from './ports.ts';
import { readJson, writeJson } from './storedJson.ts';

const KEY = 'format';

/** Raise this with any change to what is stored, and convert older data here. */
const FORMAT = 1;

export async function checkStorageFormat(storage: Storage): Promise<void> {
  const stored = await readJson<number>(storage, KEY);
  if (stored === undefined) await writeJson(storage, KEY, FORMAT);
  else if (stored > FORMAT)
    throw new Error(
      'A newer Yawstring saved the records on this device. Update the app to open them.',
    );
}
