import { expect, test } from 'vitest';
import { groupWeeksIntoColumns } from '../../app/src/ui/screens/stats/weekColumns.ts';

test('a calendar year has one column for each week', () => {
  const flightCounts = Array.from({ length: 54 }, (_, index) => index);
  expect(groupWeeksIntoColumns(flightCounts)).toEqual({ weeksPerColumn: 1, totals: flightCounts });
});

test('ten years are summed into columns of nine weeks, of which only the oldest is partial', () => {
  expect(groupWeeksIntoColumns(Array(520).fill(2))).toEqual({
    weeksPerColumn: 9,
    totals: [14, ...Array(57).fill(18)],
  });
});
