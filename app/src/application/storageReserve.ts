import type { Storage } from './ports.ts';

// Cached records can be fetched again; a day's unsent work cannot. The cache therefore sets room
// aside before it grows, and a save that finds the storage full takes that room.
const KEY = 'reserve';
const RESERVED_CHARACTERS = 500_000;

export async function setReserveAside(storage: Storage): Promise<void> {
  if ((await storage.keysUnder(KEY)).length === 0)
    await storage.write([[KEY, '-'.repeat(RESERVED_CHARACTERS)]]);
}

export async function writeUsingReserve(
  storage: Storage,
  entries: [string, string][],
): Promise<void> {
  try {
    await storage.write(entries);
  } catch {
    await storage.remove([KEY]);
    await storage.write(entries);
  }
}
