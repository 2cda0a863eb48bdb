import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { clubDetailProblems, NO_ICAO_CODE } from '@yawstring/domain';
import { readCoordinate, splitPosition } from '@yawstring/format';
import { FieldRow, Section, Text, TextField } from '../../components/index.ts';
import { fieldProblems, type Attempt } from '../../state/attempts.ts';
import { UsePositionButton } from '../tracks/UsePositionButton.tsx';

export const AIRFIELD_FIELDS = ['name', 'airfield_icao', 'lat', 'lon'] as const;
type AirfieldText = Record<(typeof AIRFIELD_FIELDS)[number], string>;

export function readAirfield(typed: AirfieldText) {
  const lat = readCoordinate(typed.lat, 'lat');
  const lon = readCoordinate(typed.lon, 'lon');
  const details = {
    name: typed.name.trim(),
    airfield_icao: typed.airfield_icao.trim().toUpperCase() || NO_ICAO_CODE,
    lat: lat ?? 0,
    lon: lon ?? 0,
  };
  const unread = fieldProblems({
    lat: lat === null && 'Write it like 51.208 or 51°12′30″N.',
    lon: lon === null && 'Write it like -1.503 or 1°30′12″W.',
  });
  return { details, problems: [...clubDetailProblems(details), ...unread] };
}

interface Props extends Pick<Attempt, 'errorAt'> {
  values: AirfieldText;
  onChange: (changes: Partial<AirfieldText>) => void;
}

export function AirfieldFields({ values, onChange, errorAt }: Props) {
  const field = (name: keyof AirfieldText) => ({
    value: values[name],
    error: errorAt(name),
    onChangeText: (text: string) => onChange({ [name]: text }),
  });
  const changeLatitude = (text: string) => {
    const pasted = text.length > values.lat.length + 1 || !text.startsWith(values.lat);
    const pair = pasted && splitPosition(text);
    onChange(pair ? { lat: pair[0], lon: pair[1] } : { lat: text });
  };
  return (
    <>
      <Section>
        <TextField
          {...field('name')}
          label="Club name"
          maxLength={TEXT_LIMITS.name}
          autoCapitalize="words"
        />
      </Section>
      <Section>
        <TextField
          {...field('airfield_icao')}
          label="Airfield ICAO code"
          as="code"
          maxLength={4}
          autoCapitalize="characters"
          autoCorrect={false}
          hint="Leave it empty if your field has none."
        />
      </Section>
      <Section>
        <FieldRow>
          <TextField
            {...field('lat')}
            onChangeText={changeLatitude}
            label="Latitude"
            as="code"
            grow={120}
            autoCorrect={false}
          />
          <TextField {...field('lon')} label="Longitude" as="code" grow={120} autoCorrect={false} />
        </FieldRow>
        <Text as="secondary">
          Type them as your map shows them, or paste both at once. They give the club's time zone
          and sunset.
        </Text>
        <UsePositionButton
          onPosition={(lat, lon) => onChange({ lat: lat.toFixed(5), lon: lon.toFixed(5) })}
        />
      </Section>
    </>
  );
}
