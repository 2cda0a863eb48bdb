import type { SoundAddresses } from '../soundAddresses.ts';

export const browserSounds: SoundAddresses = {
  async collect(uri) {
    const blob = await (await fetch(uri)).blob();
    URL.revokeObjectURL(uri);
    return { bytes: new Uint8Array(await blob.arrayBuffer()), type: blob.type };
  },
  offer({ bytes, type }) {
    const uri = URL.createObjectURL(new Blob([bytes.slice()], { type }));
    return { uri, withdraw: () => URL.revokeObjectURL(uri) };
  },
};
