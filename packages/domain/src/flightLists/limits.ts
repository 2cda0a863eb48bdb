const LARGEST_LIST_MB = 20;

export const LARGEST_LIST_BYTES = LARGEST_LIST_MB * 1024 * 1024;
export const LONGEST_LIST = 60_000;
export const WIDEST_LIST = 200;
export const MOST_QUESTIONS = 3_000;

export const LIST_TOO_LARGE = `This file is larger than ${LARGEST_LIST_MB} MB. Export one year at a time.`;

/** A file from which nothing can be taken. The message says why, and what to do. */
export class UnreadableList extends Error {}
