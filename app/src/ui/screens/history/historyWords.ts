import type { Row, Table } from '@yawstring/contract';
import type { HistoryEvent } from '@yawstring/contract/history';
import { capitalised, getClubDate, getClubTime, shortDate } from '@yawstring/format';
import type { ClubView } from '../../state/records.ts';
import { rolesText } from '../club/roleNames.ts';
import { GRADE_LOOKS } from '../grading/gradeLooks.tsx';

export interface Change {
  label: string;
  from: string;
  to: string;
}

/** These follow from other fields, or the event's title tells them. */
const UNLISTED =
  /^(updated_at|deleted|merged_into|duration_min|refiled_from|previous_rules|track_path|user_id|import_.*)$/;

/** Where a field's own name, without its underscores, is not what the forms call it. */
const LABELS: Record<string, string> = {
  display_name: 'Name',
  airfield_icao: 'Airfield',
  place: 'Airfield',
  lat: 'Latitude',
  lon: 'Longitude',
  day_id: 'On a flight day',
  text: 'Comment',
  raw_transcript: 'As dictated',
  weather_json: 'Weather',
  weather_fetched_at: 'Weather observed',
  qnh_hpa: 'QNH',
  metar: 'METAR',
};

const labelOf = (field: string) =>
  LABELS[field] ??
  capitalised(
    field
      .replace(/_(id|at|on)$/, '')
      .replace(/_ids$/, 's')
      .replace(/_/g, ' '),
  );

/** "8 May, 10:48". */
const momentText = ({ zone, today }: ClubView, instant: string) =>
  `${shortDate(getClubDate(instant, zone), today)}, ${getClubTime(instant, zone)}`;

function valueText(club: ClubView, field: string, value: unknown): string {
  if (field === 'day_id' || typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (value === null || value === undefined) return '';
  if (field === 'roles') return rolesText(value as Row<'members'>['roles']);
  if (Array.isArray(value)) return value.map((each) => valueText(club, field, each)).join(', ');
  if (field.endsWith('grade')) return GRADE_LOOKS[value as Row<'grades'>['grade']].name;
  const text = String(value);
  if (field === 'state' || field === 'launch') return capitalised(text);
  if (field === 'aircraft_id') return club.rows.find('aircraft', text)?.registration ?? 'Unknown';
  if (/_(ids?|by)$/.test(field)) return club.nameOf(text);
  return field.endsWith('_at') ? momentText(club, text) : text;
}

type Fields = Record<string, unknown>;

const fieldsIn = (value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value) ? (value as Fields) : undefined;

/** What differs between two versions, down to single figures of the weather or the minimums. */
export function changesBetween(club: ClubView, before: Fields = {}, after: Fields = {}): Change[] {
  return Object.keys({ ...after, ...before }).flatMap((field) => {
    if (UNLISTED.test(field)) return [];
    const label = labelOf(field);
    const [earlier, later] = [fieldsIn(before[field]), fieldsIn(after[field])];
    if (earlier || later)
      return changesBetween(club, earlier, later).map((change) => ({
        ...change,
        label: `${label} · ${change.label}`,
      }));
    const [from, to] = [
      valueText(club, field, before[field]),
      valueText(club, field, after[field]),
    ];
    return from === to ? [] : { label, from, to };
  });
}

export function eventTitle({ kind, before, after }: HistoryEvent, table: Table): string {
  if (kind === 'added') return 'Added';
  if (kind === 'added_after_close')
    return `${table === 'flights' ? 'Added' : 'Flight added'} after the day was closed`;
  if (kind === 'lost')
    return `${after.deleted && !before?.deleted ? 'Deletion' : 'Edit'} overtaken by a later change`;
  if ('merged_into' in after && after.merged_into) return 'Merged into another entry';
  if (after.deleted !== before?.deleted) return after.deleted ? 'Deleted' : 'Restored';
  if (before && 'active' in before && 'active' in after && after.active !== before.active)
    return after.active ? 'No longer retired' : 'Retired';
  return 'Changed';
}

/** "Ruth Hale · 8 May, 10:48". */
export const senderText = (
  club: ClubView,
  { member_id, at }: Pick<HistoryEvent, 'member_id' | 'at'>,
): string => (member_id ? `${club.nameOf(member_id)} · ` : '') + momentText(club, at);
