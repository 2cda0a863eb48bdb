import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { useState } from 'react';
import { adding, editing } from '../../../application/records/writes.ts';
import { Button, Options, Panel, Section, TextField } from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { fieldProblems } from '../../state/attempts.ts';
import { useForm } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import { HistoryRow } from '../history/HistoryRow.tsx';

const SEATS = [
  { value: 2, label: 'Two seats' },
  { value: 1, label: 'One seat' },
];

export function AircraftScreen({ route }: ScreenProps<'Aircraft'>) {
  const space = useSpace();
  const { aircraft: fleet, club } = useClub();
  const [newId] = useState(space.device.newId);
  const aircraftId = route.params?.aircraftId;
  const aircraft = fleet.find(({ id }) => id === aircraftId);
  const form = useForm(`aircraft/${aircraftId ?? 'new'}`, {
    registration: aircraft?.registration ?? '',
    type: aircraft?.type ?? '',
    seats: aircraft?.seats ?? 2,
  });
  if (aircraftId && !aircraft) return <AbsentScreen title="Aircraft" />;

  const fields = {
    ...form.values,
    registration: form.values.registration.trim().toUpperCase(),
    type: form.values.type.trim(),
  };
  const isDuplicate =
    fields.registration !== aircraft?.registration &&
    fleet.some(({ id, registration }) => id !== newId && registration === fields.registration);
  const saveAircraft = (text: string, status?: { active: boolean }) =>
    form.submit({
      problems: fieldProblems({
        registration: isDuplicate && `${fields.registration} is already in the fleet.`,
      }),
      writes: [
        aircraft
          ? editing('aircraft', aircraft, { ...fields, ...status })
          : adding('aircraft', { id: newId, ...fields }),
      ],
      text,
      undoable: !!status,
    });

  return (
    <Screen
      title={aircraft?.registration ?? 'New aircraft'}
      context={aircraft?.active === false ? 'Retired' : club.name}
      draft={form}
      action={{
        label: 'Save aircraft',
        onPress: () => saveAircraft(`${fields.registration} saved`),
      }}
      failure={form.failureBeyond('registration', 'type')}
    >
      <Panel>
        <Section>
          <TextField
            {...form.textField('registration')}
            label="Registration"
            as="code"
            maxLength={TEXT_LIMITS.code}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Section>
        <Section>
          <TextField
            {...form.textField('type')}
            label="Type"
            maxLength={TEXT_LIMITS.name}
            autoCorrect={false}
            hint="Such as ASK 21."
          />
        </Section>
        <Section>
          <Options
            labelled
            label="Seats"
            options={SEATS}
            value={fields.seats}
            onChoose={(seats) => form.change({ seats })}
          />
        </Section>
        {aircraft && <HistoryRow table="aircraft" id={aircraft.id} />}
      </Panel>
      {aircraft && (
        <Button
          look={aircraft.active ? 'danger' : 'outline'}
          label={aircraft.active ? 'Retire aircraft' : 'Return to service'}
          onPress={() =>
            saveAircraft(
              `${fields.registration} ${aircraft.active ? 'retired. Its flights stay.' : 'is back in service'}`,
              { active: !aircraft.active },
            )
          }
        />
      )}
    </Screen>
  );
}
