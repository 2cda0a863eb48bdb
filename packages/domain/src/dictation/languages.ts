import { ENGLISH } from './english.ts';
import { GERMAN } from './german.ts';
import type { Language } from './language.ts';

/** By ISO 639-1 code. In any other language no word is removed, since it might be a negation. */
export const LANGUAGES: Partial<Record<string, Language>> = { en: ENGLISH, de: GERMAN };
