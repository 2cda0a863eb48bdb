import type { FlightDay, Weather } from '@yawstring/contract';
import { WEATHER_RANGES } from '@yawstring/contract/terms';
import { CLOCK_ERROR_MS } from '@yawstring/domain';
import type { WeatherReport } from '@yawstring/domain/days/metar';
import { getClubDate, instantAt, readTime, toIso, toMillis } from '@yawstring/format';
import { fieldProblems } from '../../state/attempts.ts';
import { enteredTime, type EnteredTime } from '../flights/flightForm.ts';

export type Measure = keyof typeof WEATHER_RANGES;
export const MEASURES = Object.keys(WEATHER_RANGES) as Measure[];

export type WeatherForm = Record<Measure | 'runway' | 'thermals' | 'metar', string> & {
  observed: EnteredTime;
};

/** A report fills in the measures and their time. Runway and thermals are the instructor's to say. */
export const measuresOf = ({ weather, observed_at }: WeatherReport, zone: string) => ({
  ...(Object.fromEntries(MEASURES.map((name) => [name, String(weather[name] ?? '')])) as Record<
    Measure,
    string
  >),
  observed: enteredTime(observed_at, zone),
});

/** Keeps the stored observation time, so that a change of runway does not make an old wind fresh. */
export function createWeatherForm(day: FlightDay, now: number, zone: string): WeatherForm {
  const weather = day.weather_json ?? {};
  return {
    ...measuresOf({ weather, observed_at: day.weather_fetched_at ?? toIso(now) }, zone),
    runway: weather.runway ?? '',
    thermals: weather.thermals ?? '',
    metar: '',
  };
}

// "3,500" and "3.500" are feet in thousands; "2,5" and "2.5" are kilometres with a fraction.
const readNumber = (text: string) =>
  Number(
    text
      .trim()
      .replace(/^([1-9]\d?)[., ](\d{3})$/, '$1$2')
      .replace(',', '.'),
  );

export function readWeatherForm(form: WeatherForm, day: FlightDay, now: number, zone: string) {
  const weather: Weather = {};
  const messages: Record<string, string | false> = {};
  for (const name of MEASURES.filter((each) => form[each].trim() !== '')) {
    const [least, most] = WEATHER_RANGES[name];
    const value = (weather[name] = readNumber(form[name]));
    messages[name] =
      !(value >= least && value <= most) && `Enter a number from ${least} to ${most}.`;
  }
  for (const name of ['runway', 'thermals', 'metar'] as const)
    if (form[name].trim()) weather[name] = form[name].trim();

  const time = readTime(form.observed.text);
  const observedAt = form.observed.exact ?? (time && instantAt(getClubDate(now, zone), time, zone));
  messages.observed = observedAt
    ? toMillis(observedAt) > now + CLOCK_ERROR_MS && 'That time is still to come.'
    : 'Enter a time, such as 08:10.';
  // The stored report stays for as long as its observation does.
  const storedMetar = observedAt === day.weather_fetched_at && day.weather_json?.metar;
  if (storedMetar) weather.metar ??= storedMetar;
  return {
    changes: { weather_json: weather, weather_fetched_at: observedAt },
    problems: fieldProblems(messages),
  };
}
