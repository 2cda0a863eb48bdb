import type { Flight, FlightDay, Member } from '@yawstring/contract';
import { instructs, isHead, recommendations, runsDay } from '@yawstring/domain';
import { listAttendingStudents } from '@yawstring/domain/days/attendance';
import { memo } from 'react';
import { FirstFew, ListRow, Panel, Remark, Section, Text } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useClub, useRecords } from '../../state/records.ts';
import { exerciseName } from '../grading/gradeLooks.tsx';
import { listedStudent } from '../students/studentList.ts';
import { StudentRow } from '../students/StudentRow.tsx';

const AttendingStudent = memo(function AttendingStudent({ member }: { member: Member }) {
  const club = useClub();
  const routes = useRoutes();
  const summary = useRecords((records) => records.summaries()(member.id));
  const [next] = recommendations(club.syllabus, summary.grades);
  return (
    <StudentRow
      student={listedStudent(club, member, summary)}
      onOpen={(studentId) => routes.navigate('Briefing', { studentId })}
    >
      {next && <Text as="secondary">Next: {exerciseName(next)}</Text>}
    </StudentRow>
  );
});

export function AttendancePanel({ day, flights }: { day: FlightDay; flights: Flight[] }) {
  const { me, members } = useClub();
  const routes = useRoutes();
  const students = listAttendingStudents(day, flights, members);
  return (
    <Panel title="Students" note={students.length}>
      {students.length === 0 && (
        <Remark>
          {day.state === 'closed' ? 'No student attended.' : 'Nobody is on the list yet.'}
        </Remark>
      )}
      <FirstFew
        items={students}
        count={16}
        draw={(member) =>
          instructs(me) ? (
            <AttendingStudent key={member.id} member={member} />
          ) : (
            <ListRow key={member.id} title={member.display_name} />
          )
        }
      />
      {runsDay(me, day) && day.state !== 'closed' && (
        <ListRow
          title="Change who attends"
          onPress={() => routes.navigate('PlanDay', { date: day.date, only: 'students' })}
        />
      )}
    </Panel>
  );
}

export const ProgrammePanel = memo(function ProgrammePanel({ day }: { day: FlightDay }) {
  const { me, nameOf } = useClub();
  const routes = useRoutes();
  return (
    <Panel title="Programme">
      {day.programme ? (
        <Section>
          <Text selectable>{day.programme}</Text>
        </Section>
      ) : (
        <Remark>No programme has been written.</Remark>
      )}
      <ListRow
        label="Instructors"
        title={day.instructor_ids.map(nameOf).join(', ') || 'None assigned'}
      />
      {isHead(me) && (
        <ListRow title="Edit day" onPress={() => routes.navigate('PlanDay', { date: day.date })} />
      )}
    </Panel>
  );
});
