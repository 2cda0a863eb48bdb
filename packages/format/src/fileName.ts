const LONGEST_PART = 40;

/** A name without its extension that every file system takes: "Logbook-Tom-Okafor-2026-05-16". */
export const fileName = (...parts: string[]): string =>
  parts
    .map((part) => [...part].slice(0, LONGEST_PART).join(''))
    .flatMap((part) => part.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [])
    .join('-');
