import { readMetar, type WeatherReport } from '@yawstring/domain/days/metar';
import type { Services } from './ports.ts';
import { Refusal } from './refusal.ts';

export async function stationWeather({
  readWeatherStation,
}: Services): Promise<WeatherReport | null> {
  if (!readWeatherStation) return null;
  const text = await readWeatherStation().catch((cause: unknown) => {
    throw new Refusal('unavailable', 'station_down', 'The weather station does not answer.', {
      cause,
    });
  });
  const report = readMetar(text, Date.now());
  if (!report)
    throw new Refusal('unavailable', 'not_a_metar', "The weather station's answer is not a METAR.");
  return report;
}
