import type { Flight } from '@yawstring/contract';
import type { Track } from '@yawstring/contract/tracks';
import { toIso, transliterateLatin } from '@yawstring/format';
import type { RowSet } from '../writes/rowSet.ts';
import { pointsOf, type TrackPoint } from './track.ts';

export interface IgcHeader {
  pilot: string;
  /** Whoever sat in the other seat. */
  crew?: string | null;
  type: string;
  registration: string;
}

const digits = (value: number, width: number) => String(value).padStart(width, '0');

function angle(degrees: number, width: number, [positive, negative]: string): string {
  const thousandthsOfMinutes = Math.round(Math.abs(degrees) * 60_000);
  return (
    digits(Math.floor(thousandthsOfMinutes / 60_000), width) +
    digits(thousandthsOfMinutes % 60_000, 5) +
    (degrees < 0 ? negative : positive)
  );
}

const height = (metres: number) => (metres < 0 ? `-${digits(-metres, 4)}` : digits(metres, 5));

const fixRecord = ({ time, lat, lon, alt_m }: TrackPoint) =>
  [
    'B',
    toIso(time).slice(11, 19).replaceAll(':', ''),
    angle(lat, 2, 'NS'),
    angle(lon, 3, 'EW'),
    'A',
    // A track has no pressure altitude.
    height(0),
    height(Math.round(alt_m ?? 0)),
  ].join('');

/** The format is printable ASCII, and a line break in a name would start a new record. */
const toAsciiLine = (text: string) =>
  transliterateLatin(text.normalize('NFKD'))
    .replace(/\s+/g, ' ')
    .replace(/[^ -~]/g, '?');

/** On a dual flight the instructor is the pilot in charge. */
export function buildIgcHeader(flight: Flight, rows: RowSet): IgcHeader {
  const getName = (id: string) => rows.find('members', id)?.display_name ?? '';
  const { type = '', registration = '' } = rows.find('aircraft', flight.aircraft_id) ?? {};
  return {
    pilot: getName(flight.instructor_id ?? flight.pilot_id),
    crew: flight.instructor_id ? getName(flight.pilot_id) : flight.guest_name,
    type,
    registration,
  };
}

/** An unsigned IGC file: other programs read it, but it is no evidence for a badge or a record. */
export function writeIgc(track: Track, { pilot, crew, type, registration }: IgcHeader): string {
  const bySecond = new Map(pointsOf(track).map((point) => [Math.floor(point.time / 1000), point]));
  const points = [...bySecond.values()];
  const date = toIso(points[0]?.time ?? 0).slice(2, 10);
  return [
    'AXXXYAW Yawstring',
    `HFDTEDATE:${date.split('-').reverse().join('')},01`,
    `HFPLTPILOTINCHARGE:${toAsciiLine(pilot)}`,
    `HFCM2CREW2:${toAsciiLine(crew ?? 'NIL')}`,
    `HFGTYGLIDERTYPE:${toAsciiLine(type)}`,
    `HFGIDGLIDERID:${toAsciiLine(registration)}`,
    'HFDTMGPSDATUM:WGS84',
    'HFFTYFRTYPE:Yawstring',
    ...points.map(fixRecord),
    '',
  ].join('\r\n');
}
