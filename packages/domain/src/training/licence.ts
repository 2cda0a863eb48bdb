import type { Exercise, Flight, LaunchMethod, LicenceMinimums, Member } from '@yawstring/contract';
import { LAUNCH_METHODS } from '@yawstring/contract/terms';
import { capitalised } from '@yawstring/format';
import { isSoloFlight, logbookTotals, type LogbookTotals } from '../flights/totals.ts';
import { isComplete } from './progress.ts';
import type { CurrentGrades } from './record.ts';

/** The defaults follow Part-SFCL; a head can edit them. */
export const SFCL_MINIMUMS: LicenceMinimums = {
  training_min: 15 * 60,
  dual_min: 10 * 60,
  solo_min: 2 * 60,
  launches: 45,
  by_method: {
    winch: { dual: 10, solo: 5, total: 0 },
    aerotow: { dual: 5, solo: 5, total: 0 },
    self: { dual: 5, solo: 5, total: 0 },
    bungee: { dual: 0, solo: 0, total: 3 },
  },
};

export interface Requirement {
  title: string;
  unit: 'count' | 'minutes';
  have: number;
  need: number;
  met: boolean;
}

const requirement = (
  title: string,
  unit: Requirement['unit'],
  have: number,
  need: number,
): Requirement[] => (need > 0 ? [{ title, unit, have, need, met: have >= need }] : []);

/** One launch method is enough, so the path shows the one that is nearest to done. */
function nearestMethod(totals: LogbookTotals, minimums: LicenceMinimums): Requirement[] {
  const rowsFor = (method: LaunchMethod) => {
    const { dual, solo } = totals.byMethod[method];
    const need = minimums.by_method[method];
    const title = `${capitalised(method)} launches`;
    return [
      ...requirement(`${title}, dual`, 'count', dual.launches, need.dual),
      ...requirement(`${title}, solo`, 'count', solo.launches, need.solo),
      ...requirement(title, 'count', dual.launches + solo.launches, need.total),
    ];
  };
  const shareDone = (rows: Requirement[]) =>
    rows.reduce((sum, row) => sum + Math.min(1, row.have / row.need), 0) / rows.length;
  const methods = LAUNCH_METHODS.map(rowsFor).filter((rows) => rows.length > 0);
  return methods.sort((a, b) => shareDone(b) - shareDone(a))[0] ?? [];
}

/** The totals that count towards the licence, which exclude flights with a guest. */
export function getTrainingTotals(member: Member, flights: readonly Flight[]): LogbookTotals {
  const trainingFlights = flights.filter((flight) => flight.instructor_id || isSoloFlight(flight));
  return logbookTotals(member.id, trainingFlights, member.earlier_experience);
}

export function pathToLicence(
  totals: LogbookTotals,
  minimums: LicenceMinimums,
  syllabus: readonly Exercise[],
  grades: CurrentGrades,
): Requirement[] {
  const { dual, solo } = totals;
  const complete = syllabus.filter((exercise) => isComplete(exercise, grades));
  return [
    ...requirement('Exercises', 'count', complete.length, syllabus.length),
    ...requirement('Launches', 'count', dual.launches + solo.launches, minimums.launches),
    ...requirement('Training time', 'minutes', dual.minutes + solo.minutes, minimums.training_min),
    ...requirement('Dual time', 'minutes', dual.minutes, minimums.dual_min),
    ...requirement('Solo time', 'minutes', solo.minutes, minimums.solo_min),
    ...nearestMethod(totals, minimums),
  ];
}
