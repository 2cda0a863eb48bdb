import { currentGrades, tallyOf, type Timeline } from '@yawstring/domain';
import { getClubDate, instantAt, weekdayDate } from '@yawstring/format';
import { ListRow, Panel } from '../../components/index.ts';
import { useClub } from '../../state/records.ts';
import { crewText, tallyText } from '../flights/flightWords.ts';
import { useOpenFlight } from '../flights/useFlight.ts';
import { ExerciseRow } from './ExerciseRow.tsx';

/** The totals and grades of the student's most recent date with a landed flight. */
export function LastFlyingDayPanel({ timeline }: { timeline: Timeline }) {
  const club = useClub();
  const openFlight = useOpenFlight();
  const lastFlight = timeline.flights.at(-1);
  if (!lastFlight) return null;

  const date = getClubDate(lastFlight.takeoff_at, club.zone);
  const dayStart = instantAt(date, '00:00', club.zone);
  const flights = timeline.flights.filter((flight) => flight.takeoff_at >= dayStart);
  const grades = currentGrades(
    timeline.grades.filter(({ flight, at }) => flight && at >= dayStart),
  );
  return (
    <Panel title="Last flown" note={tallyText(tallyOf(flights))}>
      <ListRow
        title={date === club.today ? 'Today' : weekdayDate(date, club.today)}
        detail={crewText(club, lastFlight)}
        onPress={() => openFlight(lastFlight)}
      />
      {club.syllabus
        .filter((exercise) => grades[exercise.id])
        .map((exercise) => (
          <ExerciseRow
            key={exercise.id}
            studentId={lastFlight.pilot_id}
            exercise={exercise}
            grade={grades[exercise.id]}
          />
        ))}
    </Panel>
  );
}
