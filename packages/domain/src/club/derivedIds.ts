import { v5 } from 'uuid';

// Two offline phones that describe the same thing must make the same row. Stored ids depend on
// this namespace and on the wording below: neither may change.
const NAMESPACE = '7f1d2c5e-9b0a-4c36-8a57-3e6d41b9f0c2';

export const derivedId = (...parts: string[]): string => v5(parts.join('|'), NAMESPACE);

export const dayIdFor = (clubId: string, date: string): string => derivedId('day', clubId, date);

export const gradeIdFor = (flight: { id: string; pilot_id: string }, exerciseId: string): string =>
  derivedId('grade', flight.id, flight.pilot_id, exerciseId);

export const badgeIdFor = (studentId: string, kind: string): string =>
  derivedId('badge', studentId, kind);

export const carriedGradeId = (studentId: string, exerciseId: string): string =>
  derivedId('carried grade', studentId, exerciseId);
