import type { Flight, Row } from './records.ts';

/** A version of a record reaching the server. A day's history also has the flights that came late. */
export interface HistoryEvent {
  /** `lost` is an edit that a later one had already overtaken. */
  kind: 'added' | 'added_after_close' | 'changed' | 'lost';
  /** Null where the server acted for nobody in the club, as when someone joins. */
  member_id: string | null;
  at: string;
  /** The version that stood until then. */
  before?: Row;
  after: Row;
}

export interface RecordHistory {
  /** Latest first. */
  events: HistoryEvent[];
  /** Events between the first and those listed were left out. */
  shortened: boolean;
}

export interface Deletion extends Pick<HistoryEvent, 'member_id' | 'at'> {
  flight: Flight;
}

export interface DeletedFlightsPage {
  /** Latest first. */
  deletions: Deletion[];
  cursor: string;
  more: boolean;
}
