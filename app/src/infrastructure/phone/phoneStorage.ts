import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Storage } from '../../application/ports.ts';

// Android cannot read back a value of about 2 MB, and a character can take three bytes. A longer
// value is stored as chunks plus a header, which Android writes in one transaction. iOS has no limit.
const MAX_VALUE_LENGTH = Platform.OS === 'android' ? 330_000 : Infinity;
const HEADER_PREFIX = 'chunks:';

type KeyValue = [key: string, value: string];

const getChunkKey = (key: string, index: number) => `chunk:${key}#${index}`;

const getParentKey = (chunkKey: string) => /^chunk:(.*)#\d+$/.exec(chunkKey)?.[1] ?? '';

function splitIntoChunks([key, value]: KeyValue): KeyValue[] {
  if (value.length <= MAX_VALUE_LENGTH) return [[key, value]];
  const chunks: KeyValue[] = [];
  for (let start = 0, end; start < value.length; start = end) {
    end = start + MAX_VALUE_LENGTH;
    // SQLite would corrupt half of a surrogate pair.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    chunks.push([getChunkKey(key, chunks.length), value.slice(start, end)]);
  }
  return [...chunks, [key, HEADER_PREFIX + chunks.length]];
}

async function readStoredValues(keys: string[]): Promise<(string | undefined)[]> {
  const valuesByKey = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
  return keys.map((key) => valuesByKey.get(key) ?? undefined);
}

/** Returns `storedValue` itself, or the joined chunks if it is a header. */
async function resolveValue(key: string, storedValue?: string): Promise<string | undefined> {
  if (!storedValue?.startsWith(HEADER_PREFIX)) return storedValue;
  const chunkCount = Number(storedValue.slice(HEADER_PREFIX.length));
  const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
  // The header is read again with the chunks, because a write may have changed it since.
  const [currentValue, ...chunks] = await readStoredValues([key, ...chunkKeys]);
  return currentValue === storedValue ? chunks.join('') : resolveValue(key, currentValue);
}

export const phoneStorage: Storage = {
  async read(keys) {
    const storedValues = await readStoredValues(keys);
    return Promise.all(keys.map((key, index) => resolveValue(key, storedValues[index])));
  },
  async write(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries.flatMap(splitIntoChunks));
  },
  async remove(keys) {
    if (keys.length === 0) return;
    // Chunks are found by key, so that those left by a value that has since shrunk are removed too.
    const parentKeys = new Set(keys);
    const allKeys = await AsyncStorage.getAllKeys();
    const chunkKeys = allKeys.filter((key) => parentKeys.has(getParentKey(key)));
    await AsyncStorage.multiRemove([...keys, ...chunkKeys]);
  },
  keysUnder: async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
