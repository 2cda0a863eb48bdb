import { Account } from '../../app/src/application/account.ts';
import { onlyCopy } from '../../app/src/application/onlyCopy.ts';
import { memoryDevice } from '../support/memoryDevice.ts';

/** A phone, or a browser with several tabs, that can lose power between any two stored keys. */
export class FaultyDevice {
  /** How many more keys are stored before the power goes. */
  writesLeft = Infinity;
  /** Each tab's app. */
  tabs = [];
  #power;
  #announcements = [];

  constructor({ users, tabCount = 1, transport, newId }) {
    this.users = users;
    this.tabCount = tabCount;
    this.hardware = Object.assign(memoryDevice(transport), { newId });
  }

  get isDead() {
    return !this.#power?.on;
  }

  /** The app that ran before gets no notice: it merely stores and sends nothing more. */
  async restart() {
    if (this.#power) this.#power.on = false;
    const power = (this.#power = { on: true });
    this.writesLeft = Infinity;
    this.#announcements = [];

    const { exclusively } = onlyCopy();
    const listeners = new Set();
    const siblingsOf = (tab) => ({
      exclusively,
      announce: (topic) =>
        this.#announcements.push(() => {
          for (const each of [...listeners])
            if (each.tab !== tab && each.topic === topic) each.hear();
        }),
      onAnnounced(topic, hear) {
        const listener = { tab, topic, hear };
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    });
    this.tabs = Array.from(
      { length: this.tabCount },
      (_, tab) => new Account({ ...this.#poweredBy(power), siblings: siblingsOf(tab) }),
    );
    for (const account of this.tabs) await account.start();
  }

  /** Tabs hear of each other's changes only now. */
  deliverAnnouncements() {
    for (const deliver of this.#announcements.splice(0)) deliver();
  }

  #poweredBy(power) {
    const { storage, tokenVault, transport } = this.hardware;
    const whileOn = async (work) => {
      if (!power.on) throw new Error('The power is off');
      return work();
    };
    const store = (write) => {
      if (power.on && this.writesLeft-- <= 0) power.on = false;
      return whileOn(write);
    };
    const keyByKey = (write) => async (entries) => {
      for (const entry of entries) await store(() => write([entry]));
    };
    return {
      ...this.hardware,
      transport: (request) => whileOn(() => transport(request)),
      storage: { ...storage, write: keyByKey(storage.write), remove: keyByKey(storage.remove) },
      tokenVault: {
        read: tokenVault.read,
        write: (token) => store(() => tokenVault.write(token)),
        clear: () => store(tokenVault.clear),
      },
    };
  }
}
