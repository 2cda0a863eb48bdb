import type { Weather } from '@yawstring/contract';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { HOUR_MS, toIso, wallClock } from '@yawstring/format';
import { parseMetar, type IMetar } from 'metar-taf-parser';

export interface WeatherReport {
  weather: Weather;
  observed_at: string;
}

// The parser takes any prose for a report, so a station and a time are required first.
const FROM_STATION = /\b[A-Z][A-Z0-9]{3} (0[1-9]|[12]\d|3[01])([01]\d|2[0-3])([0-5]\d)Z [^=]*/;
const FORECAST = /\bTAF\b|Z \d{4}\/\d{4}\b/;
/** A military report's colour state, after which a forecast may follow with no trend keyword. */
const FROM_COLOUR_STATE = / (BLACK)?(BLU|WHT|GRN|YLO[12]?|AMB|RED)\+?( .*|$)/;
const KNOTS_PER = { KT: 1, MPS: 1.94384, 'KM/H': 0.539957 };
const KM_PER = { m: 0.001, SM: 1.609344 };
const HPA_PER = { hPa: 1, inHg: 33.8639 };

/** A report names only its day of the month: it is the latest such day that is not still to come. */
function observedAt(day: number, hour: number, minute: number, now: number): string {
  let moment = wallClock(now, 'UTC').startOf('day').add(1, 'day').hour(hour).minute(minute);
  while (moment.date() !== day || moment.valueOf() > now + HOUR_MS)
    moment = moment.subtract(1, 'day');
  return toIso(Math.min(now, moment.valueOf()));
}

function weatherIn({
  wind,
  clouds,
  verticalVisibility,
  visibility,
  cavok,
  altimeter,
}: IMetar): Weather {
  const knots = (speed: number | undefined) =>
    wind && speed !== undefined ? Math.round(speed * KNOTS_PER[wind.unit]) : undefined;
  const read = {
    wind_deg: wind?.speed ? wind.degrees : undefined,
    wind_kt: knots(wind?.speed),
    gust_kt: knots(wind?.gust),
    cloud_base_ft: Math.min(
      verticalVisibility ?? Infinity,
      ...clouds.map(({ height }) => height ?? Infinity),
    ),
    visibility_km: cavok
      ? 10
      : visibility && Number((visibility.value * KM_PER[visibility.unit]).toPrecision(2)),
    qnh_hpa: altimeter && Math.round(altimeter.value * HPA_PER[altimeter.unit]),
  };
  return Object.fromEntries(Object.entries(read).filter(([, value]) => Number.isFinite(value)));
}

/** Undefined when the text is no METAR. */
export function readMetar(text: string, now: number): WeatherReport | undefined {
  const tidy = text.slice(0, TEXT_LIMITS.remarks).toUpperCase().replace(/\s+/g, ' ');
  const [report, day, hour, minute] = FROM_STATION.exec(tidy) ?? [];
  if (!report || FORECAST.test(tidy)) return undefined;
  // Of several pasted reports, the first is read.
  const metar = report.replace(/ (METAR |SPECI )?[A-Z][A-Z0-9]{3} \d{6}Z.*/, '').trim();
  try {
    const weather = weatherIn(parseMetar(metar.replace(FROM_COLOUR_STATE, '')));
    if (Object.keys(weather).length === 0) return undefined;
    return {
      weather: { ...weather, metar },
      observed_at: observedAt(Number(day), Number(hour), Number(minute), now),
    };
  } catch {
    return undefined;
  }
}
