import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { SoundAddresses } from '../soundAddresses.ts';

export const phoneSounds: SoundAddresses = {
  async collect(uri) {
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return { bytes, type: 'audio/mp4' };
  },
  offer({ bytes }) {
    // An iPhone's player goes by the extension.
    const file = new File(Paths.cache, `${randomUUID()}.m4a`);
    file.write(bytes);
    return { uri: file.uri, withdraw: () => file.delete() };
  },
};
