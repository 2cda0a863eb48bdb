import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  promisifyRequest,
  set,
  setMany,
} from 'idb-keyval';
import type { Files, Siblings, Storage, TokenVault } from '../../application/ports.ts';
import { axiosTransport, type FormPart } from '../axiosTransport.ts';
import { browserDocuments } from './browserDocuments.ts';
import { browserUpdates } from './browserUpdates.ts';

const TOKEN_KEY = 'token';

function otherTabs(): Siblings {
  const channel = new BroadcastChannel('yawstring');
  return {
    async exclusively(name, work) {
      if (!navigator.locks)
        throw new Error(
          'Open Yawstring at its https:// address. A browser keeps records safely only there.',
        );
      return navigator.locks.request(name, work);
    },
    announce: (topic) => channel.postMessage(topic),
    onAnnounced(topic, listener) {
      const hear = (event: MessageEvent) => event.data === topic && listener();
      channel.addEventListener('message', hear);
      return () => channel.removeEventListener('message', hear);
    },
  };
}

export function browserDevice(serverUrl: string) {
  const database = createStore('yawstring', 'values');
  // Without this a browser that runs short of space may clear the outbox.
  void navigator.storage?.persist();

  const storage: Storage = {
    read: (keys) => getMany(keys, database),
    write: (entries) => setMany(entries, database),
    remove: (keys) => delMany(keys, database),
    keysUnder: (prefix) =>
      database('readonly', (values) =>
        promisifyRequest(values.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
      ) as Promise<string[]>,
  };
  const files: Files = {
    read: (name) => get(`file/${name}`, database),
    write: (name, bytes) => set(`file/${name}`, bytes, database),
    remove: (name) => del(`file/${name}`, database),
  };
  const tokenVault: TokenVault = {
    read: () => get(TOKEN_KEY, database),
    write: (token) => set(TOKEN_KEY, token, database),
    clear: () => del(TOKEN_KEY, database),
  };
  const formPart: FormPart = async (name, type) =>
    new File([(await files.read(name))?.slice() ?? ''], name, { type });

  return {
    storage,
    files,
    tokenVault,
    documents: browserDocuments,
    siblings: otherTabs(),
    updates: browserUpdates(),
    transport: axiosTransport(serverUrl, files, formPart),
  };
}
