export type Microphone = object;
