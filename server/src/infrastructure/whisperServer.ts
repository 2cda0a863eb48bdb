import axios from 'axios';
import { z } from 'zod';
import { UnreadableAudio, type Transcribe } from '../application/ports.ts';

const USUAL_PATH = '/v1/audio/transcriptions';
const TIMEOUT_MS = 240_000;
const LONGEST_ANSWER_BYTES = 512 * 1024;

// All are sent every time: whisper.cpp 1.8 carries a failed request's fields into the next.
const FIELDS = {
  model: 'whisper-1',
  temperature: '0',
  response_format: 'verbose_json',
  // In that format whisper.cpp would listen a second time, and break lines inside words.
  no_language_probabilities: 'true',
  max_len: '10000',
};

/** Speech in a gale scores above this. Words made up for silence mostly score below. */
const GUESSWORK_LOGPROB = -0.7;

const answerSchema = z.object({
  text: z.string(),
  segments: z.array(z.object({ avg_logprob: z.number().nullish() })).nullish(),
});
const CANNOT_DECODE = /ffmpeg conversion failed|failed to read (wav|audio)/i;

function wordsHeard({ text, segments }: z.infer<typeof answerSchema>): string {
  const isGuesswork =
    !!segments?.length &&
    segments.every(({ avg_logprob }) => (avg_logprob ?? 0) < GUESSWORK_LOGPROB);
  return isGuesswork ? '' : text.replace(/[\s\0]+/g, ' ').trim();
}

/** The operator's own Whisper server. An address without a path gets the usual one. */
export function whisperServer(address: string, timeoutMs = TIMEOUT_MS): Transcribe {
  const url = new URL(address);
  if (/^\/(v1\/?)?$/.test(url.pathname)) url.pathname = USUAL_PATH;

  return async ({ audio, language, prompt, signal }) => {
    const form = new FormData();
    form.set('file', audio);
    for (const [name, value] of Object.entries({ ...FIELDS, language, prompt }))
      form.set(name, value);

    const { status, data } = await axios.post<unknown>(url.href, form, {
      signal,
      timeout: timeoutMs,
      maxContentLength: LONGEST_ANSWER_BYTES,
      // Voices go to this address and through no other.
      maxRedirects: 0,
      proxy: false,
      validateStatus: null,
    });
    // whisper.cpp 1.8 reports its errors with status 200.
    const answer = answerSchema.safeParse(data);
    if (status === 200 && answer.success) return wordsHeard(answer.data);
    const complaint = `The speech server answered ${status}: ${JSON.stringify(data).slice(0, 200)}`;
    throw status === 400 || CANNOT_DECODE.test(complaint)
      ? new UnreadableAudio(complaint)
      : new Error(complaint);
  };
}
