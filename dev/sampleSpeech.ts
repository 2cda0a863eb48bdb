/** A speech engine that hears the same debrief in every recording, and says so. */
export const sampleSpeech = async (): Promise<string> =>
  'um, this is a sample, not what you said. set SPEECH_URL for real dictation. the the round out was, uh, much better, so next time we fly b eight';
