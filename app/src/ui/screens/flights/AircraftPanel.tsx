import { isInTheAir } from '@yawstring/domain';
import { Options, Panel, Picker, Section } from '../../components/index.ts';
import { useFlightsOn } from '../../state/days.ts';
import type { Form } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import type { FlightForm } from './flightForm.ts';
import { LAUNCH_OPTIONS } from './flightWords.ts';

const MAX_CARD_COUNT = 6;
/** Fixed, so that the cards keep their positions when a caption changes to "In the air". */
const CARD_WIDTH = 96;

export function AircraftPanel({ form }: { form: Form<FlightForm> }) {
  const { aircraft, rows, today } = useClub();
  const { id: flightId, aircraft_id, launch, crew, crewBeforeSingleSeater, date } = form.values;
  const airborneIds = (useFlightsOn(today) ?? [])
    .filter((flight) => date === today && flight.id !== flightId && isInTheAir(flight))
    .map((flight) => flight.aircraft_id);

  function selectAircraft(id: string | null) {
    const isSingleSeater = rows.find('aircraft', id)?.seats === 1;
    const twoSeaterCrew = crewBeforeSingleSeater ?? crew;
    // The instructor of a dual flight becomes the supervisor of the solo.
    const nextCrew = isSingleSeater ? 'solo' : twoSeaterCrew;
    form.change({
      aircraft_id: id,
      ...(nextCrew !== crew && {
        crew: nextCrew,
        crewBeforeSingleSeater: isSingleSeater ? crew : undefined,
      }),
    });
  }

  const options = aircraft
    .filter(({ id, active }) => active || id === aircraft_id)
    .map(({ id, registration, type, seats }) => {
      const description = seats === 1 ? `${type} · 1 seat` : type;
      return {
        value: id,
        label: registration,
        detail: airborneIds.includes(id) ? 'In the air' : description,
      };
    });
  const selectorProps = {
    label: 'Aircraft',
    options,
    value: aircraft_id,
    error: form.errorAt('aircraft_id'),
    onChoose: selectAircraft,
  };
  return (
    <Panel title="Aircraft and launch">
      {options.length > MAX_CARD_COUNT ? (
        <Picker {...selectorProps} searchLabel="Find a registration" />
      ) : (
        <Section>
          <Options {...selectorProps} cardWidth={CARD_WIDTH} />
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
