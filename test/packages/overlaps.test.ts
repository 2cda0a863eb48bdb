import { findOverlappingFlights, overlapsOf } from '@yawstring/domain';
import { MINUTE_MS, toIso } from '@yawstring/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NOW } from '../support/clubInMemory.ts';
import { holds } from '../support/properties.ts';

const arbitraryFlight = fc
  .record({
    id: fc.uuid(),
    pilot_id: fc.constantFrom('tom', 'mara', 'peter'),
    instructor_id: fc.constantFrom(null, 'ruth', 'peter'),
    aircraft_id: fc.constantFrom('ask21', 'duo', 'puchacz'),
    takeoffMinute: fc.nat(60),
    durationMinutes: fc.integer({ min: 1, max: 20 }),
  })
  .filter(({ pilot_id, instructor_id }) => pilot_id !== instructor_id)
  .map(({ takeoffMinute, durationMinutes, ...fields }) => ({
    ...fields,
    takeoff_at: toIso(NOW + takeoffMinute * MINUTE_MS),
    landing_at: toIso(NOW + (takeoffMinute + durationMinutes) * MINUTE_MS),
  }));

test('a list has the same overlaps as Flight entry finds for each of its flights', () => {
  holds(
    fc.property(fc.uniqueArray(arbitraryFlight, { selector: ({ id }) => id }), (flights) => {
      const expectedFlights = flights.filter((flight) => overlapsOf(flight, flights).length > 0);
      expect(findOverlappingFlights(flights)).toEqual(expectedFlights);
    }),
    500,
  );
});
