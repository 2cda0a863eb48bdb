import TIME_ZONES from '@vvo/tzdb/time-zones-names.json';
import { NO_ICAO_CODE } from '@yawstring/domain';
import { editing } from '../../../application/records/writes.ts';
import { Panel, Picker, Remark } from '../../components/index.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useForm } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import { HistoryRow } from '../history/HistoryRow.tsx';
import { AIRFIELD_FIELDS, AirfieldFields, readAirfield } from './AirfieldFields.tsx';

const LANGUAGES = Object.entries({
  en: 'English',
  de: 'German',
  cs: 'Czech',
  da: 'Danish',
  nl: 'Dutch',
  fi: 'Finnish',
  fr: 'French',
  it: 'Italian',
  no: 'Norwegian',
  pl: 'Polish',
  pt: 'Portuguese',
  es: 'Spanish',
  sv: 'Swedish',
}).map(([value, label]) => ({ value, label }));

export function ClubDetailsScreen() {
  const { club } = useClub();
  const form = useForm('club', {
    name: club.name,
    airfield_icao: club.airfield_icao === NO_ICAO_CODE ? '' : club.airfield_icao,
    lat: String(club.lat),
    lon: String(club.lon),
    time_zone: club.time_zone,
    language: club.language,
  });
  const { time_zone, language } = form.values;
  const zoneOptions = [...new Set([club.time_zone, ...TIME_ZONES, 'UTC'])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }));
  const saveClub = () => {
    const { details, problems } = readAirfield(form.values);
    return form.submit({
      problems,
      writes: [editing('clubs', club, { ...details, time_zone, language })],
      text: 'Club saved',
    });
  };
  return (
    <Screen
      title="Name and airfield"
      context={club.name}
      draft={form}
      action={{ label: 'Save club', onPress: saveClub }}
      failure={form.failureBeyond(...AIRFIELD_FIELDS, 'time_zone')}
    >
      <Panel>
        <AirfieldFields values={form.values} onChange={form.change} errorAt={form.errorAt} />
      </Panel>
      <Panel>
        <Picker
          label="Time zone"
          searchLabel="Find a city"
          options={zoneOptions}
          value={time_zone}
          onChoose={(zone) => form.change({ time_zone: zone })}
          error={form.errorAt('time_zone')}
        />
        <Remark>Every member sees dates and times in this zone, wherever they are.</Remark>
      </Panel>
      <Panel>
        <Picker
          label="Language for dictation"
          searchLabel="Find a language"
          options={LANGUAGES}
          value={language}
          onChoose={(chosen) => form.change({ language: chosen })}
        />
        <HistoryRow table="clubs" id={club.id} />
      </Panel>
    </Screen>
  );
}
