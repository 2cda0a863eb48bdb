export interface Sound {
  bytes: Uint8Array;
  /** A media type, such as `audio/mp4`. */
  type: string;
}

export interface Reading {
  millis: number;
  /** From 0 for silence to 1 for a shout. */
  level: number;
}

/** Makes one recording. */
export interface Recorder {
  /** Asks for permission if need be. False means that it was denied. */
  start(): Promise<boolean>;
  read(): Reading;
  stop(): Promise<Sound>;
}

export interface Microphone {
  /** A hook, because that is the only way in which expo-audio gives a browser its recorder. */
  useRecorder(): Recorder;
  /** Resolves when the sound has ended or was stopped. */
  play(sound: Sound, stop: AbortSignal): Promise<void>;
}
