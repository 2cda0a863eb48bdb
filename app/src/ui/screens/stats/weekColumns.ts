import chunk from 'es-toolkit/compat/chunk';

/** More columns would be under 3 px wide on a 320 px screen. */
const MAX_COLUMN_COUNT = 60;

/** Sums consecutive weeks, oldest first, so that a period of any length fits the chart. */
export function groupWeeksIntoColumns(flightCounts: number[]) {
  const weeksPerColumn = Math.ceil(flightCounts.length / MAX_COLUMN_COUNT);
  // Grouped from the latest week, because a partial last column would look like a decline.
  const totals = chunk([...flightCounts].reverse(), weeksPerColumn)
    .map((counts) => counts.reduce((total, count) => total + count))
    .reverse();
  return { weeksPerColumn, totals };
}
