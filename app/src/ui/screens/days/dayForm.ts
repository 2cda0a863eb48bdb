import type { FlightDay } from '@yawstring/contract';

export type MemberList = 'instructor_ids' | 'student_ids';

export interface DayForm extends Pick<FlightDay, 'date' | 'programme' | MemberList> {
  /** For each edited list, the day's list at the time of the edit. */
  baseLists?: Partial<Pick<FlightDay, MemberList>>;
}

/** Applies the additions and removals between `baseIds` and `editedIds` to `currentIds`. */
export function rebaseList(baseIds: string[], editedIds: string[], currentIds: string[]): string[] {
  const addedIds = editedIds.filter((id) => !baseIds.includes(id));
  const removedIds = baseIds.filter((id) => !editedIds.includes(id));
  return [...new Set([...currentIds, ...addedIds])].filter((id) => !removedIds.includes(id));
}

/** The fields that the user edited. A list keeps what other members have changed in it since. */
export function getEditedFields(
  { baseLists, ...fields }: Partial<DayForm>,
  current: DayForm,
): Partial<DayForm> {
  for (const list of ['instructor_ids', 'student_ids'] as const) {
    const baseIds = baseLists?.[list];
    if (baseIds && fields[list]) fields[list] = rebaseList(baseIds, fields[list], current[list]);
  }
  return fields;
}
