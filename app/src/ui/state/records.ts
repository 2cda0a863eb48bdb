import type { Comment, Flight, Grade, Row, StudentSummary, Table } from '@yawstring/contract';
import { compareText, type ClubCalendar, type Timeline } from '@yawstring/domain';
import { getClubDate } from '@yawstring/format';
import { createContext, use, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Directory, Records } from '../../application/records/records.ts';
import { pilotShelf, type Shelf } from '../../application/records/shelves.ts';
import { useSpace } from './app.ts';
import { useClock } from './clock.ts';

/** Overrides when the components below are notified of record changes. */
export const RecordsSubscriptionContext = createContext<Records['subscribe'] | null>(null);

/** `select` must return the same value until the records change. */
export function useRecords<Value>(select: (records: Records) => Value): Value {
  const { records } = useSpace();
  const subscribe = use(RecordsSubscriptionContext) ?? records.subscribe;
  return useSyncExternalStore(subscribe, () => select(records));
}

export interface ClubView extends Directory, ClubCalendar {
  nameOf(memberId: string | null): string;
}

export const ClubContext = createContext<ClubView | null>(null);

/** Worked out once for all screens, and again at the club's midnight. */
export function useClubView(): ClubView {
  const directory = useRecords((records) => records.directory());
  const zone = directory.club.time_zone;
  const today = useClock((now) => getClubDate(now, zone));
  return useMemo(
    () => ({
      ...directory,
      zone,
      today,
      nameOf: (id) => directory.rows.find('members', id)?.display_name ?? 'Unknown',
    }),
    [directory, zone, today],
  );
}

export function useClub(): ClubView {
  const club = use(ClubContext);
  if (!club) throw new Error('No club is open');
  return club;
}

/** The rows on these shelves, deleted ones included; undefined while they load. */
export function useShelves<T extends Table>(...shelves: Shelf<T>[]): Row<T>[] | undefined {
  const { cache } = useSpace();
  const [failure, setFailure] = useState<Error>();
  const names = shelves.join(' ');
  useEffect(() => {
    if (names) cache.load(names.split(' ') as Shelf[]).catch(setFailure);
  }, [cache, names]);

  const lists = useRecords(
    useShallow((records: Records) => shelves.map((shelf) => records.peek<T>(shelf))),
  );
  const rows = useMemo(
    () => (lists.includes(undefined) ? undefined : (lists.flat() as Row<T>[])),
    [lists],
  );
  if (failure) throw failure;
  return rows;
}

export const useSummaries = (): ((pilotId: string) => StudentSummary) =>
  useRecords((records) => records.summaries());

/** False until the club's whole history has reached this device once. */
export const useHasHistory = (): boolean =>
  useStore(useSpace().cache.store, (state) => state.position?.complete ?? false);

export interface PilotRecord {
  /** Deleted ones included, as are the grades. */
  flights: Flight[];
  grades: Grade[];
  timeline: Timeline;
  /** Latest first. */
  comments: Comment[];
}

export function usePilotRecord(pilotId: string): PilotRecord | undefined {
  // Asked for together, the three arrive in one read and draw once.
  const isLoaded = useShelves<Table>(
    pilotShelf(pilotId, 'flights'),
    pilotShelf(pilotId, 'grades'),
    pilotShelf(pilotId, 'comments'),
  );
  const { records } = useSpace();
  return useMemo(() => {
    const timeline = isLoaded && records.timeline(pilotId);
    return (
      timeline && {
        timeline,
        flights: records.peek(pilotShelf(pilotId, 'flights')) ?? [],
        grades: records.peek(pilotShelf(pilotId, 'grades')) ?? [],
        comments: (records.peek(pilotShelf(pilotId, 'comments')) ?? [])
          .filter((comment) => !comment.deleted)
          .sort((a, b) => compareText(b.created_at, a.created_at)),
      }
    );
  }, [isLoaded, records, pilotId]);
}

/** Undefined until all of it is here: part of a history would pass old entries off as the latest. */
export function useWholeRecord(pilotId: string): PilotRecord | undefined {
  const record = usePilotRecord(pilotId);
  return useHasHistory() ? record : undefined;
}
