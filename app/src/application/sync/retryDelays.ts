const FIRST_DELAYS_MS = [5_000, 30_000];
const LATER_DELAY_MS = 120_000;

/** 5 s, 30 s, then every 2 minutes for good. */
export const retryDelay = (failures: number): number =>
  FIRST_DELAYS_MS[failures - 1] ?? LATER_DELAY_MS;
