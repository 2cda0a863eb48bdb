/** "1 flight", "3 flights", "2 launches". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "Ruth Hale" reads "R. Hale". */
export function shortName(name: string): string {
  const [given = '', ...rest] = name.trim().split(/\s+/);
  return rest.length === 0 ? given : `${[...given][0]}. ${rest.join(' ')}`;
}

/** Text without case, accents or extra spaces, so that "ines" finds "Inês". */
export const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** Whether the text holds every word of the query. */
export function matchesSearch(text: string, query: string): boolean {
  if (query === '') return true;
  const haystack = folded(text);
  return folded(query)
    .split(' ')
    .every((word) => haystack.includes(word));
}

export const readCount = (text: string): number | null =>
  /^\d{1,6}$/.test(text.trim()) ? Number(text) : null;
