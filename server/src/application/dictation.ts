import type { DictationRequest, Transcript } from '@yawstring/contract/dictation';
import { syllabusOf } from '@yawstring/domain';
import { speechPrompt } from '@yawstring/domain/dictation/prompt';
import { tidyTranscript } from '@yawstring/domain/dictation/tidy';
import { fileTypeFromBuffer } from 'file-type';
import { selectCaller } from '../infrastructure/postgres/accounts.ts';
import { selectClub, selectRows } from '../infrastructure/postgres/records.ts';
import { requireMember, type Caller } from './callers.ts';
import { perNetworkAddress, spend } from './limits.ts';
import { UnreadableAudio, type Services } from './ports.ts';
import { Refusal } from './refusal.ts';

/** Android labels its .m4a files as mp4. */
const AUDIO_FORMATS = ['m4a', 'mp4', 'webm', 'ogg', 'opus', 'wav', 'mp3', 'flac'];
const SIGNATURE_BYTES = 4_100;

/** Paid before the upload is read. It lets a day's recordings through when the signal returns. */
export const admitDictation = (services: Services, { user }: Caller, ip: string): Promise<void> =>
  spend(
    services,
    { key: `dictation by ${user.id}`, times: 60, minutes: 15 },
    perNetworkAddress('dictation', ip),
  );

function refuseAfter(cause: unknown): never {
  throw cause instanceof UnreadableAudio
    ? new Refusal('invalid', 'unreadable_audio', "The speech server couldn't read this recording.")
    : new Refusal('unavailable', 'speech_down', 'The speech server does not answer.', { cause });
}

export async function takeDictation(
  { database, transcribe }: Services,
  caller: Caller,
  { club_id, audio }: DictationRequest,
  signal: AbortSignal,
): Promise<Transcript> {
  requireMember((await selectCaller(database, caller.tokenHash, club_id))?.member, 'instructor');
  // Not "unavailable": the app would upload the recording again every two minutes, for good.
  if (!transcribe)
    throw new Refusal(
      'conflict',
      'dictation_not_set_up',
      'Dictation is not set up on this server.',
    );
  const format = await fileTypeFromBuffer(audio.subarray(0, SIGNATURE_BYTES));
  if (!format || !AUDIO_FORMATS.includes(format.ext))
    throw new Refusal(
      'invalid',
      'not_audio',
      'This is not a recording in M4A, WebM, Ogg, WAV, MP3 or FLAC.',
      { field: 'audio' },
    );

  const [{ language }, syllabus] = await Promise.all([
    selectClub(database, club_id),
    selectRows(database, 'exercises', club_id).then(syllabusOf),
  ]);
  const heard = await transcribe({
    audio: new File([audio], `recording.${format.ext}`, { type: format.mime }),
    language,
    prompt: speechPrompt(language, syllabus),
    signal,
  }).catch(refuseAfter);
  const codes = syllabus.map(({ code }) => code);
  const text = tidyTranscript(heard, language, codes);
  return { raw_transcript: text && heard, text };
}
