import { randomUUID } from 'node:crypto';
import { onlyCopy } from '../../app/src/application/onlyCopy.ts';

/** A device whose storage is a map. Start a second app on the same one to restart it. */
export function memoryDevice(transport) {
  const values = new Map();
  const files = new Map();
  const listeners = new Set();
  let token;

  const device = {
    values,
    /** In characters. */
    capacity: Infinity,
    clockErrorMs: 0,
    used: () => [...values.values()].reduce((sum, text) => sum + text.length, 0),
    /** As when the signal returns or the app comes to the foreground. */
    wake: () => listeners.forEach((listener) => listener()),

    transport,
    appUrl: 'https://club.example',
    siblings: onlyCopy(),
    now: () => Date.now() + device.clockErrorMs,
    newId: () => randomUUID(),
    storage: {
      read: async (keys) => keys.map((key) => values.get(key)),
      async write(entries) {
        for (const [key, text] of entries) {
          const grows = text.length - (values.get(key)?.length ?? 0);
          if (grows > 0 && device.capacity < Infinity && device.used() + grows > device.capacity)
            throw new Error('Storage is full');
          values.set(key, text);
        }
      },
      remove: async (keys) => keys.forEach((key) => values.delete(key)),
      keysUnder: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    },
    files: {
      read: async (name) => files.get(name),
      write: async (name, bytes) => void files.set(name, bytes),
      remove: async (name) => void files.delete(name),
    },
    tokenVault: {
      read: async () => token,
      write: async (value) => void (token = value),
      clear: async () => (token = undefined),
    },
    presence: {
      isInForeground: () => true,
      onChange(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
  };
  return device;
}
