import { earnedBadges, type EarnedBadge } from '@yawstring/domain';
import { create } from 'zustand';
import type { ClubSpace } from '../../application/clubSpace.ts';
import { pilotShelf } from '../../application/records/shelves.ts';
import type { Write } from '../../application/records/writes.ts';
import { ignoreFailure } from '../../application/storedJson.ts';

export interface Celebration {
  clubId: string;
  studentId: string;
  kinds: string[];
}

export const useCelebration = create<{ celebration?: Celebration }>(() => ({}));

export const endCelebration = (): void => useCelebration.setState({ celebration: undefined });

const memoOf = (studentId: string) => `celebrated/${studentId}`;

export const hasCelebrated = (space: ClubSpace, studentId: string): boolean =>
  space.memos.get(memoOf(studentId)) !== undefined;

/** Celebrates those of the badges that are news and that this device has not celebrated before. */
export async function celebrate(
  space: ClubSpace,
  studentId: string,
  badges: EarnedBadge[],
  isNews: (badge: EarnedBadge) => boolean,
): Promise<void> {
  const known = space.memos.get(memoOf(studentId)) as string[] | undefined;
  const unknown = badges.filter(({ kind }) => !known?.includes(kind));
  const kinds = unknown.filter(isNews).map(({ kind }) => kind);
  if (kinds.length > 0)
    useCelebration.setState({ celebration: { clubId: space.clubId, studentId, kinds } });
  if (!known || unknown.length > 0)
    await ignoreFailure(
      space.memos.set(memoOf(studentId), [...(known ?? []), ...unknown.map(({ kind }) => kind)]),
    );
}

/** Call it before a save, and what it returns after: that celebrates whatever the save has earned. */
export async function watchForBadges(space: ClubSpace, writes: Write[]): Promise<() => void> {
  const { records, cache } = space;
  const rows = writes.map(
    ({ seen, fields }) => ({ ...seen, ...fields }) as { pilot_id?: string; student_id?: string },
  );
  const pilotId = rows.map((row) => row.pilot_id ?? row.student_id).find(Boolean);
  if (!pilotId || !cache.position?.complete) return () => undefined;

  await cache.load([pilotShelf(pilotId, 'flights'), pilotShelf(pilotId, 'grades')]);
  const before = records.timeline(pilotId);
  return () => {
    const { rows: directory, syllabus } = records.directory();
    const [member, after] = [directory.find('members', pilotId), records.timeline(pilotId)];
    if (!member || !before || !after) return;
    const isNews = ({ kind }: EarnedBadge) =>
      !earnedBadges(member, before, syllabus).some((badge) => badge.kind === kind);
    void celebrate(space, pilotId, earnedBadges(member, after, syllabus), isNews);
  };
}
