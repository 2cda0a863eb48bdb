import type { Sound } from '../application/dictation/microphone.ts';

/** expo-audio knows a sound by a passing address; the outbox keeps its bytes. */
export interface SoundAddresses {
  /** Reads a new recording and frees its address. */
  collect(uri: string): Promise<Sound>;
  offer(sound: Sound): { uri: string; withdraw(): void };
}
