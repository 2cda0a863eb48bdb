import { withoutFillers, withoutStutters } from './disfluencies.ts';
import { withExerciseCodes } from './exerciseCodes.ts';
import type { Language } from './language.ts';
import { LANGUAGES } from './languages.ts';
import { spokenPart } from './nonSpeech.ts';
import { toSentences, toText, toWords, type Word } from './words.ts';

function fluent(sentences: Word[][], language: Language): Word[][] {
  return sentences
    .map((sentence) => toText(withoutFillers(sentence, language)))
    .filter(Boolean)
    .map((sentence, index) => {
      let text = index === 0 ? sentence.replace(language.firstOpener, '') : sentence;
      while (language.opener.test(text)) text = text.replace(language.opener, '');
      return withoutStutters(toWords(text), language);
    });
}

const respelt = (sentence: string, spellings: Language['spellings'] = []) =>
  spellings.reduce((text, [heard, written]) => text.replace(heard, written), sentence);

const punctuated = (sentence: string) =>
  sentence
    .replace(/^["“„(¿¡]?\p{Ll}/u, (start) => start.toUpperCase())
    .replace(/([\p{L}\p{N}%°][)"”]?)(?:[,;:]| ?[-–—])?$/u, '$1.');

/**
 * A speech engine's transcript as a written comment; empty when nobody spoke. It never drops a
 * negation, a direction or a number. `codes` are those of the club's exercises.
 */
export function tidyTranscript(
  transcript: string,
  languageCode: string,
  codes: readonly string[],
): string {
  const language = LANGUAGES[languageCode];
  const codesByKey = new Map(codes.map((code) => [code.toLowerCase().replace(/[ -]/g, ''), code]));
  const sentences = toSentences(toWords(spokenPart(transcript.normalize(), language)), language);
  return (language ? fluent(sentences, language) : sentences)
    .map((sentence) => toText(withExerciseCodes(sentence, codesByKey, language)))
    .map((sentence) => punctuated(respelt(sentence, language?.spellings)))
    .join(' ');
}
