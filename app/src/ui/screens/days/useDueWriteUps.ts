import type { Flight } from '@yawstring/contract';
import { dueWriteUps, isStudent, mayGrade, writtenUpIds, type DueWriteUp } from '@yawstring/domain';
import { useMemo } from 'react';
import { pilotShelf } from '../../../application/records/shelves.ts';
import { useClub, useShelves } from '../../state/records.ts';

/** The write-ups that these flights of one day still wait for, as far as this member may give them. */
export function useDueWriteUps(flights: Flight[]): DueWriteUp[] {
  const { me, rows } = useClub();
  const isPupil = (id: string) =>
    mayGrade(me, id) && isStudent(rows.find('members', id) ?? { roles: [] });
  const pupilIds = [...new Set(flights.map((flight) => flight.pilot_id))].filter(isPupil);
  const records = useShelves(
    ...pupilIds.flatMap((id) =>
      (['flights', 'grades', 'comments'] as const).map((table) => pilotShelf(id, table)),
    ),
  );
  const writtenUp = useMemo(() => records && writtenUpIds(records), [records]);
  return writtenUp
    ? dueWriteUps(
        flights.filter((flight) => pupilIds.includes(flight.pilot_id)),
        writtenUp,
      )
    : [];
}
