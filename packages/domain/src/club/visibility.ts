import type { Member, Row, Table } from '@yawstring/contract';
import { instructs, isHead } from './roles.ts';

type Viewer = Pick<Member, 'id' | 'roles'>;

/** Whether the viewer may read this pilot's grades, comments, badges and tracks. */
export const mayReadRecord = (viewer: Viewer, pilotId: string): boolean =>
  viewer.id === pilotId || instructs(viewer);

const ifReadable = <R extends { student_id: string }>(row: R, viewer: Viewer) =>
  mayReadRecord(viewer, row.student_id) ? row : undefined;

const views: { [T in Table]?: (row: Row<T>, viewer: Viewer) => Row<T> | undefined } = {
  members: (row, viewer) =>
    isHead(viewer) || row.id === viewer.id
      ? row
      : { ...row, email: null, ...(!instructs(viewer) && { earlier_experience: null }) },
  clubs: (row, viewer) => (isHead(viewer) ? row : { ...row, import_answers: {} }),
  flight_days: (row, viewer) => (instructs(viewer) ? row : { ...row, debrief: null }),
  flights: (row, viewer) =>
    mayReadRecord(viewer, row.pilot_id) || row.instructor_id === viewer.id
      ? row
      : { ...row, remarks: '' },
  grades: ifReadable,
  badges: ifReadable,
  comments: (row, viewer) =>
    ifReadable(
      isHead(viewer) || row.author_id === viewer.id ? row : { ...row, raw_transcript: null },
      viewer,
    ),
};

/** The row as this member may see it, if at all. Pulls, push answers and exports all pass here. */
export function seenBy<T extends Table>(viewer: Viewer, table: T, row: Row<T>): Row<T> | undefined {
  const view = views[table];
  return view ? view(row, viewer) : row;
}

/** Changes exactly when `seenBy` would answer differently. */
export function scopeOf(viewer: Viewer): string {
  if (isHead(viewer)) return `${viewer.id}:head`;
  return `${viewer.id}:${instructs(viewer) ? 'instructor' : 'pilot'}`;
}
