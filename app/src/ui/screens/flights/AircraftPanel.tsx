import { isHead } from '@yawstring/domain';
import {
  Button,
  FieldError,
  Options,
  Panel,
  Picker,
  Section,
  Text,
} from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import type { Form } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import type { FlightForm } from './flightForm.ts';
import { LAUNCH_OPTIONS } from './flightWords.ts';

const MOST_AS_CARDS = 6;

export function AircraftPanel({ form }: { form: Form<FlightForm> }) {
  const { aircraft, me } = useClub();
  const routes = useRoutes();
  const { aircraft_id, launch } = form.values;
  const choice = {
    label: 'Aircraft',
    value: aircraft_id,
    error: form.errorAt('aircraft_id'),
    onChoose: (id: string | null) => form.change({ aircraft_id: id }),
    options: aircraft
      .filter(({ id, active }) => active || id === aircraft_id)
      .map(({ id, registration, type, seats }) => ({
        value: id,
        label: registration,
        detail: seats === 1 ? `${type} · 1 seat` : type,
      })),
  };
  return (
    <Panel title="Aircraft and launch">
      {choice.options.length > MOST_AS_CARDS && (
        <Picker {...choice} searchLabel="Find a registration" />
      )}
      {choice.options.length > 0 && choice.options.length <= MOST_AS_CARDS && (
        <Section>
          <Options {...choice} />
        </Section>
      )}
      {choice.options.length === 0 && (
        <Section>
          <Text as="secondary">
            The club has no aircraft yet. {!isHead(me) && 'Ask the training head to add one.'}
          </Text>
          <FieldError>{choice.error}</FieldError>
          {isHead(me) && (
            <Button icon="plus" label="Add aircraft" onPress={() => routes.navigate('Aircraft')} />
          )}
        </Section>
      )}
      <Section>
        <Options
          label="Launch method"
          options={LAUNCH_OPTIONS}
          value={launch}
          onChoose={(method) => form.change({ launch: method })}
        />
      </Section>
    </Panel>
  );
}
