import type { Microphone } from '../application/dictation/microphone.ts';

export const realMicrophone = async (): Promise<Microphone> => ({});
