import type { Flight } from '@yawstring/contract';
import {
  formatLandingTime,
  bySyllabusOrder,
  hasLanded,
  instructs,
  isHead,
  isStudent,
  mayGrade,
  mayReadRecord,
} from '@yawstring/domain';
import {
  capitalised,
  getClubDate,
  getClubTime,
  hoursAndMinutes,
  weekdayDate,
} from '@yawstring/format';
import { useEffect } from 'react';
import { removing } from '../../../application/records/writes.ts';
import {
  Button,
  ButtonRow,
  Figures,
  ListRow,
  Notice,
  Panel,
  Remark,
  Text,
} from '../../components/index.ts';
import { useRoutes, type ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { useClub, useRecords, type PilotRecord } from '../../state/records.ts';
import { saveAtOnce } from '../../state/saving.ts';
import { useLaunchPoint } from '../days/useLaunchPoint.ts';
import { gradeSheet } from '../grading/gradeSheet.ts';
import { HistoryRow } from '../history/HistoryRow.tsx';
import { CommentWithTools } from '../progress/CommentWithTools.tsx';
import { ExerciseRow } from '../progress/ExerciseRow.tsx';
import { TrackPanel } from '../tracks/TrackPanel.tsx';
import { registrationOf } from './flightWords.ts';
import { useFlight, useIsUnsent } from './useFlight.ts';

function FactsPanel({ flight }: { flight: Flight }) {
  const club = useClub();
  const routes = useRoutes();
  const { zone, nameOf, rows } = club;
  const hasCard =
    instructs(club.me) && isStudent(rows.find('members', flight.pilot_id) ?? { roles: [] });
  const fact = (label: string, value: string | null) =>
    !!value && <ListRow label={label} title={value} />;
  return (
    <Panel
      title={`${registrationOf(club, flight)} · ${rows.find('aircraft', flight.aircraft_id)?.type ?? ''}`}
      note={`${capitalised(flight.launch)}${flight.source === 'gps' ? ' · GPS' : ''}`}
    >
      <Figures
        figures={[
          { label: 'Takeoff', value: getClubTime(flight.takeoff_at, zone) },
          {
            label: 'Landing',
            value: flight.landing_at
              ? formatLandingTime(flight.takeoff_at, flight.landing_at, zone)
              : '--:--',
          },
          {
            label: 'Time',
            value: flight.duration_min === null ? '–' : hoursAndMinutes(flight.duration_min),
          },
        ]}
      />
      <ListRow
        label={flight.instructor_id || flight.guest_name ? 'Pilot' : 'Pilot, solo'}
        title={nameOf(flight.pilot_id)}
        onPress={
          hasCard ? () => routes.navigate('Briefing', { studentId: flight.pilot_id }) : undefined
        }
      />
      {fact('Instructor', flight.instructor_id && nameOf(flight.instructor_id))}
      {fact('Supervised by', flight.supervisor_id && nameOf(flight.supervisor_id))}
      {fact('Guest', flight.guest_name)}
      {fact('Airfield', flight.place)}
      {!!flight.remarks && (
        <ListRow label="Remarks" title={<Text selectable>{flight.remarks}</Text>} />
      )}
    </Panel>
  );
}

function WriteUpPanel({ flight, record }: { flight: Flight; record: PilotRecord }) {
  const club = useClub();
  const routes = useRoutes();
  const studentId = flight.pilot_id;
  const { given, ownComment, otherComments } = gradeSheet(
    studentId,
    flight,
    record,
    club,
    useSpace().backend.now(),
  );
  const exercises = [...given.keys()]
    .flatMap((id) => club.rows.find('exercises', id) ?? [])
    .sort(bySyllabusOrder);
  const comments = ownComment ? [ownComment, ...otherComments] : otherComments;
  const isEmpty = exercises.length + comments.length === 0;
  if (
    isEmpty &&
    !flight.instructor_id &&
    !isStudent(club.rows.find('members', studentId) ?? { roles: [] })
  )
    return null;
  return (
    <Panel title="Grades and comment">
      {isEmpty && <Remark>Nothing was written for this flight.</Remark>}
      {exercises.map((exercise) => (
        <ExerciseRow
          key={exercise.id}
          studentId={studentId}
          exercise={exercise}
          grade={given.get(exercise.id)?.grade}
        />
      ))}
      {comments.map((comment) => (
        <CommentWithTools key={comment.id} comment={comment} editable />
      ))}
      {mayGrade(club.me, studentId) && (
        <ListRow
          title={isEmpty ? 'Grade exercises' : 'Add or change grades'}
          onPress={() => routes.navigate('Grades', { studentId, flightId: flight.id })}
        />
      )}
    </Panel>
  );
}

export function FlightScreen({ route, navigation }: ScreenProps<'Flight'>) {
  const space = useSpace();
  const { me, zone, today } = useClub();
  const { land } = useLaunchPoint();
  const found = useFlight(route.params.pilotId, route.params.flightId);
  const isUnsent = useIsUnsent(route.params.flightId);

  // The address names the pilot, so it follows an edit that gave the flight to another.
  const newPilotId = useRecords(() =>
    space.outbox.waiting
      .flatMap(({ payload }) =>
        payload.id === route.params.flightId && 'pilot_id' in payload ? payload.pilot_id : [],
      )
      .at(-1),
  );
  useEffect(() => {
    if (newPilotId) navigation.setParams({ pilotId: newPilotId });
  }, [navigation, newPilotId]);
  if (!found || found.flight.deleted)
    return <AbsentScreen title="Flight" loading={found === undefined} />;

  const { flight, rights, record } = found;
  const readsRecord = mayReadRecord(me, flight.pilot_id);
  const remove = async () =>
    (await saveAtOnce(space, [removing('flights', flight)], {
      text: 'Flight deleted',
      undoable: true,
    })) && navigation.goBack();
  return (
    <Screen
      title="Flight"
      context={`${weekdayDate(getClubDate(flight.takeoff_at, zone), today)} · Club time`}
      action={
        !flight.landing_at &&
        rights.edit !== 'none' && { label: 'Land', onPress: () => land(flight) }
      }
    >
      {isUnsent && (
        <Notice ink="caution" title="Waiting to sync" text="It is saved on this device." />
      )}
      <FactsPanel flight={flight} />
      {readsRecord && hasLanded(flight) && <WriteUpPanel flight={flight} record={record} />}
      {readsRecord && <TrackPanel flight={flight} />}
      {isHead(me) && (
        <Panel>
          <HistoryRow table="flights" id={flight.id} />
        </Panel>
      )}
      <ButtonRow>
        {rights.edit !== 'none' && (
          <Button
            icon="edit-2"
            label="Edit"
            onPress={() =>
              navigation.navigate('EditFlight', { pilotId: flight.pilot_id, flightId: flight.id })
            }
          />
        )}
        {rights.remove && <Button look="danger" icon="trash-2" label="Delete" onPress={remove} />}
      </ButtonRow>
      {!!rights.reason && (
        <Text as="secondary" align="center">
          {rights.reason}
        </Text>
      )}
    </Screen>
  );
}
