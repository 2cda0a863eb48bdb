import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Storage } from '../../application/ports.ts';

// Android cannot read back a value of about 2 MB, and a character can take three bytes. A longer
// text is stored in parts, which Android writes in one transaction. iOS has no such limit.
const LONGEST_VALUE = Platform.OS === 'android' ? 330_000 : Infinity;
const IN_PARTS = 'parts:';

const partKey = (key: string, index: number) => `part:${key}#${index}`;

const ownerOfPart = (key: string) => /^part:(.*)#\d+$/.exec(key)?.[1] ?? '';

const partKeysOf = (key: string, stored: string | null | undefined) =>
  stored?.startsWith(IN_PARTS)
    ? Array.from({ length: Number(stored.slice(IN_PARTS.length)) }, (_, index) =>
        partKey(key, index),
      )
    : [];

function split([key, text]: [string, string]): [string, string][] {
  if (text.length <= LONGEST_VALUE) return [[key, text]];
  const parts: [string, string][] = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + LONGEST_VALUE;
    // Half of an emoji would not survive the database.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    parts.push([partKey(key, parts.length), text.slice(start, end)]);
  }
  return [...parts, [key, IN_PARTS + parts.length]];
}

async function readRaw(keys: string[]): Promise<(string | undefined)[]> {
  const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
  return keys.map((key) => found.get(key) ?? undefined);
}

export const phoneStorage: Storage = {
  async read(keys) {
    const stored = await readRaw(keys);
    return Promise.all(
      keys.map(async (key, index) => {
        const parts = partKeysOf(key, stored[index]);
        return parts.length > 0 ? (await readRaw(parts)).join('') : stored[index];
      }),
    );
  },
  async write(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries.flatMap(split));
  },
  async remove(keys) {
    // Parts are looked up by name, so that those left by a value that has since shrunk go too.
    const owners = new Set(keys);
    const parts = (await AsyncStorage.getAllKeys()).filter((key) => owners.has(ownerOfPart(key)));
    if (keys.length > 0) await AsyncStorage.multiRemove([...keys, ...parts]);
  },
  keysUnder: async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
