import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from '../../application/documents.ts';

const DOWNLOAD_START_MS = 60_000;

export const browserDocuments: Documents = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return (
      file && {
        name: file.name,
        size: file.size,
        bytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
  async offer(name, type, bytes) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
};
