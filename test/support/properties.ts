import fc from 'fast-check';

/** Checks a property on the same cases at every run. Set `SEED` for others. */
export const holds = (property, numRuns = 100) =>
  fc.assert(property, { seed: Number(process.env.SEED ?? 20260516), numRuns });
