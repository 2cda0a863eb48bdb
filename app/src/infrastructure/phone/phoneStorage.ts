import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { onlyCopy } from '../../application/onlyCopy.ts';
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

// `getAllKeys` gets slower as a club's history grows, so it runs once and the set is kept current.
let keyIndex: Set<string> | undefined;

const locks = onlyCopy();

/** Serialized, so that no write is in flight while the index is rebuilt. */
function withKeyIndex<Result>(operation: (keys: Set<string>) => Promise<Result>): Promise<Result> {
  return locks.exclusively('key index', async () => {
    try {
      keyIndex ??= new Set(await AsyncStorage.getAllKeys());
      return await operation(keyIndex);
    } catch (error) {
      // A failed call may have changed some keys.
      keyIndex = undefined;
      throw error;
    }
  });
}

export const phoneStorage: Storage = {
  async read(keys) {
    const storedValues = await readStoredValues(keys);
    return Promise.all(keys.map((key, index) => resolveValue(key, storedValues[index])));
  },
  async write(entries) {
    if (entries.length === 0) return;
    await withKeyIndex(async (allKeys) => {
      const storedEntries = entries.flatMap(splitIntoChunks);
      await AsyncStorage.multiSet(storedEntries);
      for (const [key] of storedEntries) allKeys.add(key);
    });
  },
  async remove(keys) {
    if (keys.length === 0) return;
    await withKeyIndex(async (allKeys) => {
      // Chunks are found by key, so that those left by a value that has since shrunk are removed too.
      const parentKeys = new Set(keys);
      const chunkKeys = [...allKeys].filter((key) => parentKeys.has(getParentKey(key)));
      const removedKeys = [...keys, ...chunkKeys];
      await AsyncStorage.multiRemove(removedKeys);
      for (const key of removedKeys) allKeys.delete(key);
    });
  },
  keysUnder: (prefix) =>
    withKeyIndex(async (allKeys) => [...allKeys].filter((key) => key.startsWith(prefix))),
};
