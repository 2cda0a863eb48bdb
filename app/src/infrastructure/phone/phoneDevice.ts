import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { onlyCopy } from '../../application/onlyCopy.ts';
import type { Files, TokenVault } from '../../application/ports.ts';
import { axiosTransport, type FormPart } from '../axiosTransport.ts';
import { phoneDocuments } from './phoneDocuments.ts';
import { phoneStorage } from './phoneStorage.ts';

const TOKEN_KEY = 'token';

// The system may empty the cache folder, and these files exist nowhere else until they are sent.
const storedFile = (name: string): File => new File(Paths.document, name);

const files: Files = {
  read: async (name) => (storedFile(name).exists ? storedFile(name).bytes() : undefined),
  write: async (name, bytes) => storedFile(name).write(bytes),
  async remove(name) {
    if (storedFile(name).exists) storedFile(name).delete();
  },
};

const tokenVault: TokenVault = {
  read: async () => (await SecureStore.getItemAsync(TOKEN_KEY)) ?? undefined,
  // A GPS reading can start the app while the phone is locked in a pocket.
  write: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

// React Native's FormData takes a file by its address.
const formPart: FormPart = async (name, type) =>
  ({ uri: storedFile(name).uri, name, type }) as unknown as Blob;

export const phoneDevice = (serverUrl: string) => ({
  storage: phoneStorage,
  files,
  tokenVault,
  documents: phoneDocuments,
  siblings: onlyCopy(),
  transport: axiosTransport(serverUrl, files, formPart),
});
