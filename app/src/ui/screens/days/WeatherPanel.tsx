import type { FlightDay, Weather } from '@yawstring/contract';
import { runsDay, sunsetOn, weatherIsStale } from '@yawstring/domain';
import { getClubDate, getClubTime, shortDate } from '@yawstring/format';
import { memo } from 'react';
import { Figures, ListRow, Panel, Remark, Section, Text } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useClock } from '../../state/clock.ts';
import { useClub } from '../../state/records.ts';

function formatWind({ wind_deg, wind_kt }: Weather): string {
  if (wind_kt === undefined) return '–';
  if (wind_kt === 0) return 'Calm';
  return `${wind_deg === undefined ? 'VRB' : String(wind_deg).padStart(3, '0')}/${wind_kt}`;
}

export const WeatherPanel = memo(function WeatherPanel({ day }: { day: FlightDay }) {
  const { club, me, zone, today } = useClub();
  const routes = useRoutes();
  const weather = day.weather_json ?? {};
  const observedAt = day.weather_fetched_at;
  const isStale = useClock((now) => observedAt !== null && weatherIsStale(observedAt, now));
  const sunset = sunsetOn(day.date, club);
  const observedOn = observedAt && getClubDate(observedAt, zone);
  const note =
    observedAt &&
    [
      observedOn && observedOn !== day.date && shortDate(observedOn, today),
      getClubTime(observedAt, zone),
      isStale && 'Stale',
    ]
      .filter(Boolean)
      .join(' · ');
  const details = [
    weather.visibility_km !== undefined && `Visibility ${weather.visibility_km} km`,
    weather.qnh_hpa && `QNH ${weather.qnh_hpa}`,
    weather.thermals && `Thermals: ${weather.thermals}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const canEdit = runsDay(me, day) && day.state !== 'closed';

  return (
    <Panel
      title={weather.runway ? `Weather · Runway ${weather.runway}` : 'Weather'}
      note={note ?? undefined}
      noteInk={isStale ? 'caution' : undefined}
    >
      <Figures
        figures={[
          // The gust goes in the label, where it does not wrap the row on a phone.
          {
            label: weather.gust_kt ? `Wind G${weather.gust_kt} kt` : 'Wind kt',
            value: formatWind(weather),
          },
          { label: 'Base ft', value: weather.cloud_base_ft ?? '–' },
          { label: 'Sunset', value: sunset ? getClubTime(sunset, zone) : 'None' },
        ]}
      />
      {!!weather.metar && (
        <Section>
          <Text as="smallCode" selectable>
            {weather.metar}
          </Text>
        </Section>
      )}
      {canEdit ? (
        <ListRow
          title={observedAt ? 'Update the weather' : 'Enter the weather'}
          detail={details}
          onPress={() => routes.navigate('Weather', { date: day.date })}
        />
      ) : (
        (!!details || !observedAt) && <Remark>{details || 'No weather report yet.'}</Remark>
      )}
    </Panel>
  );
});
