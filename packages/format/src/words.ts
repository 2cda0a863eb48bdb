import deburr from 'es-toolkit/compat/deburr';

const countFormat = new Intl.NumberFormat('en');

/** "1 flight", "5,000 flights", "2 launches". */
export const counted = (count: number, singular: string, plural = `${singular}s`): string =>
  `${countFormat.format(count)} ${count === 1 ? singular : plural}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "Ruth Hale" becomes "R. Hale", with a non-breaking space. */
export function abbreviateName(name: string): string {
  const [givenName = '', ...otherNames] = name.trim().split(/\s+/);
  return otherNames.length === 0 ? givenName : `${[...givenName][0]}.\u00a0${otherNames.join(' ')}`;
}

/** Text without case, accents or extra spaces, so that "ines" finds "Inês". */
export const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** Removes combining accents, and maps the curly apostrophe and letters such as ß and ł to ASCII. */
export const transliterateLatin = (text: string): string => deburr(text).replaceAll('’', "'");

/** Separate from `folded`, which must not change because stored import answers are keyed by it. */
const normaliseForSearch = (text: string) => transliterateLatin(folded(text));

/** Whether the text holds every word of the query. */
export function matchesSearch(text: string, query: string): boolean {
  if (query === '') return true;
  const haystack = normaliseForSearch(text);
  return normaliseForSearch(query)
    .split(' ')
    .every((word) => haystack.includes(word));
}

export const readCount = (text: string): number | null =>
  /^\d{1,6}$/.test(text.trim()) ? Number(text) : null;
