import type { Flight } from '@yawstring/contract';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { instructs, mayGrade, overlapsOf, responsibleInstructor } from '@yawstring/domain';
import { getClubDate, isWholeDate, weekdayDate } from '@yawstring/format';
import { useState } from 'react';
import { adding, editing } from '../../../application/records/writes.ts';
import type { Entry } from '../../../application/tracks/recordingLog.ts';
import { Notice, Panel, Section, TextField } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { fieldProblems } from '../../state/attempts.ts';
import { useClock } from '../../state/clock.ts';
import { useDay, useFlightsOn } from '../../state/days.ts';
import { useForm } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import { GpsSection } from '../tracks/GpsSection.tsx';
import { IgcRow } from '../tracks/IgcRow.tsx';
import { ShowsRecording } from '../tracks/RecordingBar.tsx';
import { useTracing } from '../tracks/useTracing.ts';
import { AircraftPanel } from './AircraftPanel.tsx';
import { CrewPanel } from './CrewPanel.tsx';
import { mustHaveLanded, readFlightForm, type FlightForm } from './flightForm.ts';
import { describeOverlap, getAirfieldWarning, useFirstSoloWarning } from './flightWarnings.ts';
import { registrationOf } from './flightWords.ts';
import { rememberLaunch } from './lastLaunch.ts';
import { askForMissingLanding } from './missingLanding.ts';
import { LandingField, TimesPanel } from './TimesPanel.tsx';
import { useRunningTakeoff } from './useRunningTakeoff.ts';

const FIELDS_WITH_OWN_ERROR = [
  'pilot_id',
  'instructor_id',
  'supervisor_id',
  'aircraft_id',
  'date',
  'takeoff_at',
  'landing_at',
];

interface Props {
  draftName: string;
  initial: FlightForm;
  /** The flight being edited. */
  stored?: Flight;
  /** Says why only the landing time and remarks are offered. */
  landingOnly?: { title: string; text?: string };
  /** What a GPS recording calls this form. Absent for a flight that is over. */
  entry?: Entry;
  onSaved?: () => Promise<void>;
}

export function FlightEntry({ draftName, initial, stored, landingOnly, entry, onSaved }: Props) {
  const space = useSpace();
  const club = useClub();
  const routes = useRoutes();
  const [wasLanded] = useState(!!stored?.landing_at);
  // A flight saved as airborne stays editable while nobody knows its landing time.
  const wasAirborne = !initial.takeoff_at.open && initial.landing_at.text === '';
  const draftForm = useForm(draftName, initial);
  const tracing = useTracing(useRunningTakeoff(draftForm), entry, !!landingOnly);
  const { form } = tracing;
  const { date: typedDate, takeoff_at } = form.values;

  const date = isWholeDate(typedDate) ? typedDate : club.today;
  // A stored draft may hold the `id` of a flight that has been saved, which must not be overwritten.
  const { flight, problems } = readFlightForm(
    { ...form.values, id: initial.id },
    club.zone,
    useDay(date),
  );
  const flightsOnDate = useFlightsOn(date);
  const overlaps = flight && flightsOnDate && !landingOnly ? overlapsOf(flight, flightsOnDate) : [];
  const overlapWarning = overlaps[0] && describeOverlap(club, overlaps[0]);
  const igcFlight = tracing.igc?.flights[tracing.igc.chosen];
  const airfieldWarning = getAirfieldWarning(club.club, form.values, igcFlight?.points[0]);
  const firstSoloWarning = useFirstSoloWarning(form.values);
  const isLandingEmpty = form.values.landing_at.text === '';
  const isLandingRequired = useClock(
    (now) => !wasAirborne && mustHaveLanded(form.values, club.zone, now),
  );

  function saveFlight() {
    const landingProblems = fieldProblems({
      landing_at: isLandingEmpty && isLandingRequired && 'Enter the landing time.',
    });
    if (!flight || landingProblems.length > 0)
      return form.submit({ problems: [...problems, ...landingProblems], writes: [] });
    if (tracing.asksFirst()) return undefined;
    const keepsDayId =
      stored && getClubDate(stored.takeoff_at, club.zone) === date && stored.place === flight.place;
    const opensGrading =
      !wasLanded &&
      !landingOnly &&
      !!flight.landing_at &&
      !!responsibleInstructor(flight) &&
      mayGrade(club.me, flight.pilot_id);
    return form.submit({
      writes: [
        stored
          ? editing('flights', stored, {
              ...flight,
              day_id: keepsDayId ? undefined : flight.day_id,
            })
          : adding('flights', flight),
      ],
      text: opensGrading
        ? undefined
        : flight.landing_at
          ? 'Flight saved'
          : `${club.nameOf(flight.pilot_id)} is in the air`,
      // A student cannot change a GPS flight once it has landed.
      undoable: flight.source === 'manual' || !flight.landing_at || instructs(club.me),
      async next() {
        if (!stored) rememberLaunch(space, flight);
        await tracing.attachTo(flight);
        await onSaved?.();
        if (opensGrading)
          routes.replace('Grades', { studentId: flight.pilot_id, flightId: flight.id });
        else routes.goBack();
        if (!stored) askForMissingLanding(routes, club.me, overlaps);
      },
    });
  }

  const times = (
    <TimesPanel form={form} entered={flight}>
      <GpsSection tracing={tracing} />
      {!stored?.landing_at && !tracing.isRecorded && <IgcRow tracing={tracing} />}
    </TimesPanel>
  );
  const airborneLabel = landingOnly && !wasLanded ? 'Still in the air' : 'Save as in the air';
  const saveLabel = isLandingEmpty && !isLandingRequired ? airborneLabel : 'Save flight';

  return (
    <ShowsRecording value={tracing.isRecorded}>
      <Screen
        title={landingOnly ? 'Landing' : stored ? 'Edit flight' : 'New flight'}
        context={`${weekdayDate(date, club.today)} · Club time`}
        draft={form}
        action={{
          label: tracing.question ? 'Yes, save flight' : saveLabel,
          onPress: saveFlight,
        }}
        warnings={[firstSoloWarning, overlapWarning ?? airfieldWarning]}
        failure={
          tracing.question ??
          form.failureBeyond(...(landingOnly ? ['landing_at'] : FIELDS_WITH_OWN_ERROR))
        }
      >
        {landingOnly && stored ? (
          <>
            <Notice ink="info" {...landingOnly} />
            <Panel
              title={`${club.nameOf(stored.pilot_id)} · ${registrationOf(club, stored)}`}
              note={`Takeoff ${takeoff_at.text}`}
            >
              <LandingField form={form} entered={flight} />
              {tracing.isRecorded && <GpsSection tracing={tracing} />}
            </Panel>
          </>
        ) : (
          <>
            {tracing.cameBack && times}
            <CrewPanel form={form} isNew={!stored} />
            <AircraftPanel form={form} />
            {!tracing.cameBack && times}
          </>
        )}
        <Panel>
          <Section>
            <TextField
              {...form.textField('remarks')}
              label="Remarks"
              multiline
              maxLength={TEXT_LIMITS.remarks}
            />
          </Section>
          {!landingOnly && (
            <Section>
              <TextField
                {...form.textField('place')}
                label="Airfield, if not at home"
                maxLength={TEXT_LIMITS.name}
              />
            </Section>
          )}
        </Panel>
      </Screen>
    </ShowsRecording>
  );
}
