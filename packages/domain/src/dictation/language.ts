/** What tidying and the engine's prompt know of one language. Words are listed in lower case. */
export interface Language {
  /** Sounds that mean nothing wherever they stand. */
  hesitation: RegExp;
  /** Phrases that mean nothing when commas set them off. */
  asides: string[];
  /** Phrases that mean nothing after a sentence's last comma. */
  tags: string[];
  /** Matches the empty words at the start of a sentence. */
  opener: RegExp;
  /** Matches what is empty only as a dictation's very first word. Later it could be an answer. */
  firstOpener: RegExp;
  /** Negations, directions and spelling words: said twice, they stay twice, as numbers do. */
  vital: string[];
  /** The words for 0, 1, 2 and so on up to 20, then the larger ones. */
  numbers: string[];
  /** After a number, these show that it is a quantity and no exercise. */
  units: string[];
  /** Words that cannot end a clause, so a repeat across a comma is a fresh start. */
  leadIns: string[];
  /** Words that seldom end a clause, so a filler after them leaves no comma. */
  links: string[];
  /** Words that a correct sentence can hold twice in a row. */
  doubles: string[];
  /** Said twice at the start of a sentence, these are a stutter even so. */
  subjects: string[];
  /** Letters that are also words. */
  letterWords: string[];
  exerciseWords: string[];
  /** Their full stop ends no sentence. */
  abbreviations: string[];
  spellings: [heard: RegExp, written: string][];
  /** Gliding terms in the style of a debrief, which the engine then expects and imitates. */
  vocabulary: string;
}

export const wordList = (text: string): string[] => text.trim().split(/\s+/);

export const SPELLING_ALPHABET = wordList(`
  alfa alpha bravo charlie delta echo foxtrot golf hotel india juliet juliett kilo lima mike november
  oscar papa quebec romeo sierra tango uniform victor whiskey x-ray yankee zulu`);

/** A rule for whole words in any case. `\b` would end a word at an umlaut. */
export const spelling = (heard: string, written: string): [RegExp, string] => [
  new RegExp(`(?<![\\p{L}\\d-])(?:${heard})(?![\\p{L}\\d])`, 'giu'),
  written,
];
