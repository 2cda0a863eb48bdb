import { spelling, SPELLING_ALPHABET, wordList, type Language } from './language.ts';

const COMPOUNDS = wordList(`
  Winden|start Seil|riss Platz|runde Quer|ruder Seiten|ruder Höhen|ruder Brems|klappen Gegen|anflug
  Quer|anflug End|anflug Seiten|wind Seiten|gleitflug Abfang|bogen Luftraum|beobachtung
  Start|unterbrechung Außen|landung`);

export const GERMAN: Language = {
  // "Er", "um" and "eh" are words here.
  hesitation: /^([äö]+h+m*|ä+m+|e+h+m+|u+h+m*|a+h+|h+m+|mmm+)$/,
  asides: ['sozusagen', 'quasi', 'halt eben', 'sag ich mal', 'na ja', 'naja'],
  tags: ['sozusagen', 'sag ich mal', 'gell'],
  opener:
    /^(?:also|so|tja|na ja|naja|nun|ok|okay|weißt du), (?!(?:aber|nicht|bis auf|außer|wie|wo|was|wann|warum|ob|dass) )/i,
  firstOpener: /^(?:(?:ja|okay),? )?also,? /i,
  vital: [
    ...wordList(`
      nein nicht nie niemals nichts kein keine keinen keinem keiner ohne links rechts linke rechte
      hoch tief runter oben unten vor zurück nord süd ost west`),
    ...SPELLING_ALPHABET,
  ],
  numbers: wordList(`
    null eins zwei drei vier fünf sechs sieben acht neun zehn elf zwölf dreizehn vierzehn fünfzehn
    sechzehn siebzehn achtzehn neunzehn zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig
    neunzig hundert tausend zwo`),
  units: wordList('knoten fuß meter m km km/h grad sekunden minuten stunden mal prozent uhr'),
  leadIns: wordList('und aber oder weil wenn dass im am beim zum zur dein deine'),
  links: wordList('der die das den dem eine einen bei von für war'),
  doubles: wordList(`
    sehr viel ganz zu der die das den dem sie es ihr du er ich wir ist war hat an auf aus ein mit
    um langsam`),
  subjects: wordList('ich du er sie es wir der die das'),
  letterWords: [],
  exerciseWords: ['übung', 'übungen'],
  abbreviations: wordList('z z.b d.h ca bzw ggf evtl usw inkl max min'),
  spellings: [
    ...COMPOUNDS.map((parts) => spelling(parts.replace('|', '[ -]?'), parts.replace('|', ''))),
    spelling('(?:f|eff)[ -]?schlepp', 'F-Schlepp'),
    spelling('ask[ -]?(13|21|23)', 'ASK $1'),
    spelling('q ?n ?h', 'QNH'),
    spelling('flarm', 'FLARM'),
  ],
  vocabulary:
    'Segelflug: Windenstart, Seilriss, F-Schlepp, Faden, Querruder, Seitenruder, Bremsklappen, Thermik, Platzrunde, Gegenanflug, Queranflug. Gute Luftraumbeobachtung bei A1. Bei B7 mit 100 km/h bis zum Abfangbogen.',
};
