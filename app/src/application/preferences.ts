import { createStore } from 'zustand/vanilla';
import type { Storage } from './ports.ts';
import { ignoreFailure, readJson, writeJson } from './storedJson.ts';

const KEY = 'preferences';

export type ThemeChoice = 'system' | 'light' | 'dark' | 'contrast';

interface Values {
  theme: ThemeChoice;
  /** From an invite link, kept while its owner signs in. */
  inviteCode?: string;
}

/** What belongs to this device rather than to an account. */
export class Preferences {
  readonly store = createStore<Values>(() => ({ theme: 'system' }));

  constructor(private readonly storage: Storage) {}

  async load(): Promise<void> {
    this.store.setState((await readJson<Values>(this.storage, KEY)) ?? {});
  }

  set(changes: Partial<Values>): void {
    this.store.setState(changes);
    void ignoreFailure(writeJson(this.storage, KEY, this.store.getState()));
  }
}
