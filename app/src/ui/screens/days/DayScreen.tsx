import type { DayState, Flight, FlightDay } from '@yawstring/contract';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { instructs, isHead, isInTheAir, runsDay } from '@yawstring/domain';
import { getClubTime, isWholeDate, weekdayDate } from '@yawstring/format';
import { editing } from '../../../application/records/writes.ts';
import {
  Button,
  ButtonRow,
  Columns,
  Input,
  Notice,
  Panel,
  Section,
  Text,
  type Action,
} from '../../components/index.ts';
import { useRoutes, type ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';
import { useDay, useFlightsOfDay } from '../../state/days.ts';
import { useDraft } from '../../state/drafts.ts';
import { useClub } from '../../state/records.ts';
import { saveForm } from '../../state/saving.ts';
import { registrationOf } from '../flights/flightWords.ts';
import { askForLanding } from '../flights/missingLanding.ts';
import { HistoryRow } from '../history/HistoryRow.tsx';
import { AttendancePanel, ProgrammePanel } from './BriefingPanels.tsx';
import { DayTotalsPanel, NewBadgesPanel } from './DebriefPanels.tsx';
import { DuplicateFlightPanels } from './DuplicateFlightPanels.tsx';
import { DueWriteUpsPanel } from './DueWriteUpsPanel.tsx';
import { InTheAirPanel } from './InTheAirPanel.tsx';
import { LandedPanel } from './LandedPanel.tsx';
import { useDueWriteUps } from './useDueWriteUps.ts';
import { WeatherPanel } from './WeatherPanel.tsx';

function DayDetail({ day, flights }: { day: FlightDay; flights: Flight[] }) {
  const space = useSpace();
  const club = useClub();
  const routes = useRoutes();
  const attempt = useAttempt();
  const notes = useDraft(`debrief/${day.date}`, { debrief: day.debrief ?? '' });
  const dueWriteUps = useDueWriteUps(flights);

  const { me, today } = club;
  const { state, date } = day;
  const inTheAir = flights.filter(isInTheAir);
  const isOver = state === 'debrief' || state === 'closed';
  const isOverdue = state === 'active' && date < today;
  const canDebrief = state === 'debrief' && isHead(me);

  const createStateHandler = (next: DayState, text: string) => () =>
    attempt.run(async () => {
      // Sets day_id on open flights logged without one, so that they also block the close.
      const dayAssignments =
        next === 'closed'
          ? inTheAir.map((flight) => editing('flights', flight, { day_id: day.id }))
          : [];
      const problems = await saveForm(
        space,
        [
          ...dayAssignments,
          editing('flight_days', day, { state: next, ...(canDebrief && notes.changes) }),
        ],
        { text },
      );
      if (problems.length === 0) notes.discard();
      return problems;
    });
  const addFlightAction: Action = {
    label: isOver || isOverdue ? 'Add a missed flight' : 'Add flight',
    icon: 'plus',
    onPress: () => routes.navigate('NewFlight', { date }),
  };
  const debriefAction: Action = {
    label: 'Debrief and close',
    icon: 'sunset',
    onPress: createStateHandler('debrief', 'The debrief is open'),
  };
  const mainActions: Record<DayState, Action | false> = {
    planned: runsDay(me, day) &&
      date <= today && {
        label: 'Start day',
        icon: 'sunrise',
        onPress: createStateHandler('active', 'The day has started'),
      },
    active: addFlightAction,
    debrief: canDebrief && {
      label: 'Close day',
      icon: 'check',
      onPress: createStateHandler('closed', 'The day is closed'),
    },
    closed: false,
  };
  const isOpenFlightResolved = attempt.problems[0]?.code === 'open_flight' && inTheAir.length === 0;

  const flightPanels = (
    <>
      {(state === 'active' || inTheAir.length > 0) && <InTheAirPanel flights={inTheAir} />}
      {(state !== 'planned' || flights.length > 0) && (
        <LandedPanel day={day} flights={flights} due={isOver ? [] : dueWriteUps} />
      )}
    </>
  );
  const debriefPanels = isOver && (
    <>
      {instructs(me) &&
        inTheAir.map((flight) => (
          <Notice
            key={flight.id}
            ink="alert"
            title={`${club.nameOf(flight.pilot_id)} has no landing time`}
            text={`${registrationOf(club, flight)}, launched ${getClubTime(flight.takeoff_at, club.zone)}`}
            action={{ label: 'Enter landing', onPress: () => askForLanding(routes, flight) }}
          />
        ))}
      <DayTotalsPanel flights={flights} />
      {instructs(me) && <DueWriteUpsPanel due={dueWriteUps} />}
      {instructs(me) && (
        <NewBadgesPanel
          date={date}
          pilotIds={[...day.student_ids, ...flights.map((flight) => flight.pilot_id)]}
        />
      )}
      {(canDebrief || !!day.debrief) && (
        <Panel title="Debrief notes" note="Instructors only">
          <Section>
            {canDebrief ? (
              <Input
                label="Debrief notes"
                multiline
                maxLength={TEXT_LIMITS.notes}
                value={notes.values.debrief}
                onChangeText={(text) => notes.change({ debrief: text })}
              />
            ) : (
              <Text selectable>{day.debrief}</Text>
            )}
            {canDebrief && notes.changes.debrief !== undefined && (
              <Button label="Save notes" onPress={createStateHandler('debrief', 'Notes saved')} />
            )}
          </Section>
        </Panel>
      )}
    </>
  );
  const stateButtons = (isOver || (state === 'active' && isHead(me) && !isOverdue)) && (
    <ButtonRow>
      <Button {...(isOver ? addFlightAction : debriefAction)} />
      {canDebrief && (
        <Button
          label="Resume flying"
          onPress={createStateHandler('active', 'The day is active again')}
        />
      )}
      {isHead(me) && state === 'closed' && (
        <Button
          label="Reopen day"
          onPress={createStateHandler('debrief', 'The debrief is open again')}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      title={weekdayDate(date, today)}
      context={`${state} · Club time`}
      wide
      action={mainActions[state]}
      failure={isOpenFlightResolved ? undefined : attempt.failureBeyond()}
    >
      {state === 'planned' && date === today && instructs(me) && !runsDay(me, day) && (
        <Notice
          ink="info"
          title="Not started yet"
          text="The training head or one of today's instructors starts the day. You can log flights already."
          action={addFlightAction}
        />
      )}
      {isOverdue && isHead(me) && (
        <Notice ink="caution" title="This day is still open" action={debriefAction} />
      )}
      {instructs(me) && <DuplicateFlightPanels flights={flights} />}
      <Columns
        left={
          <>
            {debriefPanels || <WeatherPanel day={day} />}
            {state === 'planned' && <ProgrammePanel day={day} />}
            {flightPanels}
            {stateButtons}
          </>
        }
        right={
          <>
            {isOver && <WeatherPanel day={day} />}
            <AttendancePanel day={day} flights={flights} />
            {state !== 'planned' && <ProgrammePanel day={day} />}
            {isHead(me) && (
              <Panel>
                <HistoryRow table="flight_days" id={day.id} />
              </Panel>
            )}
          </>
        }
      />
    </Screen>
  );
}

export function DayScreen({ route }: ScreenProps<'Day'>) {
  const { today } = useClub();
  const day = useDay(route.params.date);
  const flights = useFlightsOfDay(isWholeDate(route.params.date) ? route.params.date : today);
  // Each state has its own order of panels, so it opens at the top.
  return day && flights ? (
    <DayDetail key={day.state} day={day} flights={flights} />
  ) : (
    <AbsentScreen title="Flight day" loading={day !== null} />
  );
}
