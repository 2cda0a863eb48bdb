import type { EarlierExperience, Flight } from '@yawstring/contract';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { isSoloFlight } from '../flights/totals.ts';
import type { WriteContext } from './context.ts';
import { getActorFlightRights } from './permissions.ts';

/** The editable fields that `survivor` takes from the entry that is merged into it. */
export function getInheritedFields(
  survivor: Flight,
  duplicate: Flight,
  context: WriteContext,
): Partial<Flight> {
  // A merge needs only the right to edit `duplicate`, and a supervisor gains the right to edit.
  if (getActorFlightRights(survivor, context).edit !== 'all') return {};

  const fields: Partial<Flight> = {};
  if (duplicate.supervisor_id && !survivor.supervisor_id && isSoloFlight(survivor))
    fields.supervisor_id = duplicate.supervisor_id;
  const joinedRemarks = `${survivor.remarks}\n${duplicate.remarks}`.trim();
  if (!survivor.remarks.includes(duplicate.remarks) && joinedRemarks.length <= TEXT_LIMITS.remarks)
    fields.remarks = joinedRemarks;
  return fields;
}

const countLaunches = ({ dual_launches, solo_launches }: EarlierExperience) =>
  dual_launches + solo_launches;
const countMinutes = ({ dual_min, solo_min }: EarlierExperience) => dual_min + solo_min;

/** Two records of one person describe the same old logbook, so their totals must not be summed. */
export function chooseLargerExperience(
  preferred: EarlierExperience | null,
  other: EarlierExperience | null,
): EarlierExperience | null {
  if (!preferred || !other) return preferred ?? other;
  const difference =
    countLaunches(other) - countLaunches(preferred) ||
    countMinutes(other) - countMinutes(preferred);
  return difference > 0 ? other : preferred;
}
