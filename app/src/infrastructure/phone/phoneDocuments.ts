import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from '../../application/documents.ts';

export const phoneDocuments: Documents = {
  async pick() {
    const picked = (await getDocumentAsync()).assets?.[0];
    const file = picked && new File(picked.uri);
    return file && { name: picked.name, size: file.size, bytes: () => file.bytes() };
  },
  async offer(name, mimeType, bytes) {
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
