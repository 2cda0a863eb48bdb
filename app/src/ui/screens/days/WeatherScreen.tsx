import type { FlightDay } from '@yawstring/contract';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { readMetar, type WeatherReport } from '@yawstring/domain/days/metar';
import { getClubDate, getClubTime, weekdayDate } from '@yawstring/format';
import { useState } from 'react';
import { editing } from '../../../application/records/writes.ts';
import {
  Button,
  FieldRow,
  ListRow,
  Options,
  Panel,
  Section,
  Text,
  TextField,
  TimeField,
} from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { fieldProblems } from '../../state/attempts.ts';
import { useDay } from '../../state/days.ts';
import { useFetched } from '../../state/fetched.ts';
import { useForm } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import { enteredTime } from '../flights/flightForm.ts';
import {
  createWeatherForm,
  MEASURES,
  measuresOf,
  readWeatherForm,
  type Measure,
} from './weatherForm.ts';

const THERMALS = ['None', 'Weak', 'Moderate', 'Strong'].map((value) => ({ value, label: value }));
const NOT_A_METAR =
  'This is not a METAR. One begins with station and time, like EDDF 150820Z 26012KT.';

function StationRow({ onUse }: { onUse: (metar: string) => void }) {
  const { answer, failure, reload } = useFetched<{ report: WeatherReport | null }>('/weather');
  const metar = answer?.report?.weather.metar;
  if (failure && answer?.report !== null)
    return (
      <ListRow
        title="Weather station"
        detail={failure}
        actions={<Button label="Retry" onPress={reload} />}
      />
    );
  return (
    !!metar && (
      <ListRow
        title="Weather station"
        detail={metar}
        actions={
          <Button label="Use" spoken="Use the station's report" onPress={() => onUse(metar)} />
        }
      />
    )
  );
}

function WeatherEntry({ day }: { day: FlightDay }) {
  const { now } = useSpace().backend;
  const { zone, today } = useClub();
  const [openedAt] = useState(now);
  const form = useForm(`weather/${day.date}`, createWeatherForm(day, openedAt, zone));
  const { metar, thermals, observed } = form.values;
  const report = readMetar(metar, now());
  const metarError = metar.trim() !== '' && !report ? NOT_A_METAR : undefined;

  const applyMetar = (text: string) => {
    const parsedReport = readMetar(text, now());
    form.change({ metar: text, ...(parsedReport && measuresOf(parsedReport, zone)) });
  };
  const saveWeather = () => {
    const { changes, problems } = readWeatherForm(form.values, day, now(), zone);
    return form.submit({
      problems: [...problems, ...fieldProblems({ metar: metarError })],
      writes: [editing('flight_days', day, changes)],
      text: 'Weather saved',
    });
  };
  // A new measurement is observed now, unless the user or a METAR has set the time.
  const changeMeasure = (name: Measure, text: string) =>
    form.change({ [name]: text, observed: form.changes.observed ?? enteredTime(now(), zone) });
  const renderMeasureField = (name: Measure, label: string) => (
    <TextField
      {...form.textField(name)}
      onChangeText={(text) => changeMeasure(name, text)}
      label={label}
      as="code"
      inputMode="decimal"
      grow={84}
    />
  );

  return (
    <Screen
      title="Weather"
      context={`${weekdayDate(day.date, today)} · Club time`}
      draft={form}
      action={{ label: 'Save weather', onPress: saveWeather }}
      failure={form.failureBeyond(...MEASURES, 'metar', 'observed')}
    >
      <Panel title="From a report">
        <Section>
          <TextField
            label="Paste a METAR"
            as="code"
            value={metar}
            onChangeText={applyMetar}
            error={metarError}
            maxLength={TEXT_LIMITS.remarks}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {report && (
            <Text as="option" ink="go" role="status">
              Read as of {weekdayDate(getClubDate(report.observed_at, zone), today)},{' '}
              {getClubTime(report.observed_at, zone)}. Check the values below.
            </Text>
          )}
        </Section>
        <StationRow onUse={applyMetar} />
      </Panel>
      <Panel title="Conditions">
        <Section>
          <FieldRow>
            {renderMeasureField('wind_deg', 'Wind °')}
            {renderMeasureField('wind_kt', 'Wind kt')}
            {renderMeasureField('gust_kt', 'Gusts kt')}
          </FieldRow>
          <FieldRow>
            {renderMeasureField('cloud_base_ft', 'Base ft')}
            {renderMeasureField('visibility_km', 'Vis. km')}
            {renderMeasureField('qnh_hpa', 'QNH hPa')}
          </FieldRow>
        </Section>
        <TimeField
          label="Observed"
          value={observed.text}
          error={form.errorAt('observed')}
          onChange={(text) => form.change({ observed: { text } })}
          onNow={() => form.change({ observed: enteredTime(now(), zone) })}
        />
        <Section>
          <TextField
            {...form.textField('runway')}
            label="Runway"
            as="code"
            maxLength={TEXT_LIMITS.code}
            autoCapitalize="characters"
          />
        </Section>
        <Section>
          <Options
            labelled
            label="Thermal outlook"
            options={THERMALS}
            value={thermals}
            onChoose={(chosen) => form.change({ thermals: chosen === thermals ? '' : chosen })}
          />
        </Section>
      </Panel>
    </Screen>
  );
}

export function WeatherScreen({ route }: ScreenProps<'Weather'>) {
  const day = useDay(route.params.date);
  return day ? (
    <WeatherEntry day={day} />
  ) : (
    <AbsentScreen title="Weather" loading={day === undefined} />
  );
}
