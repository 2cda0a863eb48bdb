import { LIGHT_COLOURS } from '@yawstring/contract/terms';
import { isHead } from '@yawstring/domain';
import { listAttendingStudents } from '@yawstring/domain/days/attendance';
import { capitalised, matchesSearch } from '@yawstring/format';
import { widths } from '@yawstring/tokens';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  Inline,
  LongList,
  Options,
  Panel,
  Scroller,
  SearchField,
  Stack,
  Text,
} from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useDay, useFlightsOfDay } from '../../state/days.ts';
import { useClub, useSummaries } from '../../state/records.ts';
import { useIsDesk } from '../../theme/theme.ts';
import { useStartFlight } from '../flights/newFlightDraft.ts';
import { levelText } from '../progress/LevelPanel.tsx';
import { BriefingCard } from './BriefingCard.tsx';
import {
  filterStudents,
  listStudents,
  type ListedStudent,
  type StudentFilter,
} from './studentList.ts';
import { StudentRow } from './StudentRow.tsx';

function CardBesideList({ student }: { student: ListedStudent }) {
  const startFlight = useStartFlight();
  return (
    <Scroller>
      <Inline>
        <Stack gap="none" grow={180}>
          <Text as="title" role="heading" aria-level={2}>
            {student.member.display_name}
          </Text>
          <Text as="label">{levelText(useClub(), student.summary.grades)}</Text>
        </Stack>
        <Button
          look="filled"
          icon="arrow-up-right"
          label="Start flight"
          onPress={() => startFlight(student.member.id)}
        />
      </Inline>
      <BriefingCard student={student} />
    </Scroller>
  );
}

export function StudentsScreen() {
  const club = useClub();
  const routes = useRoutes();
  const isDesk = useIsDesk();
  const getSummary = useSummaries();
  const day = useDay(club.today);
  const flightsToday = useFlightsOfDay(club.today) ?? [];
  const attendingIds =
    day && listAttendingStudents(day, flightsToday, club.members).map(({ id }) => id);
  const [filter, setFilter] = useState<StudentFilter>('all');
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string>();

  const students = useMemo(() => listStudents(club, getSummary), [club, getSummary]);
  const applyFilter = (by: StudentFilter) => filterStudents(students, by, attendingIds ?? []);
  const visibleStudents = applyFilter(filter).filter(({ member }) =>
    matchesSearch(member.display_name, query),
  );
  const filters: StudentFilter[] = attendingIds
    ? ['all', 'today', 'red', 'amber']
    : ['all', ...LIGHT_COLOURS];
  const selectedStudent = isDesk
    ? (students.find(({ member }) => member.id === selectedId) ?? visibleStudents[0])
    : undefined;
  // The first student stays selected when a saved flight moves them down the list.
  if (selectedStudent && !selectedId) setSelectedId(selectedStudent.member.id);
  const openStudent = (studentId: string) =>
    isDesk ? setSelectedId(studentId) : routes.navigate('Briefing', { studentId });
  const clearFilters = () => {
    setFilter('all');
    setQuery('');
  };

  const list = (
    <LongList
      items={visibleStudents}
      keyOf={({ member }) => member.id}
      draw={(student, index) => (
        <Panel joinsAbove={index > 0} joinsBelow={index < visibleStudents.length - 1}>
          <StudentRow
            student={student}
            highlighted={student === selectedStudent}
            onOpen={openStudent}
          />
        </Panel>
      )}
      above={
        students.length > 0 && (
          <>
            <Options
              label="Show"
              value={filter}
              onChoose={setFilter}
              options={filters.map((value) => ({
                value,
                label: `${capitalised(value)} ${applyFilter(value).length}`,
              }))}
            />
            <SearchField label="Find a student" value={query} onChangeText={setQuery} />
          </>
        )
      }
      below={
        <>
          {students.length === 0 && (
            <EmptyState
              icon="users"
              title="No students yet"
              text={
                isHead(club.me)
                  ? 'Add them by name now. You can invite them later, under Club.'
                  : 'Add them by name, or have the training head invite them.'
              }
            />
          )}
          {students.length > 0 && visibleStudents.length === 0 && (
            <EmptyState
              icon="search"
              title="No student matches"
              text="Try another name or filter."
              action={{ label: 'Show all', onPress: clearFilters }}
            />
          )}
          <Button
            icon="user-plus"
            label="Add students"
            onPress={() => routes.navigate('AddMembers')}
          />
        </>
      }
    />
  );

  return (
    <Screen title="Students" context={club.club.name} wide fixed>
      <View style={styles.panes}>
        <View style={styles.list}>{list}</View>
        {selectedStudent && (
          <View style={styles.card}>
            <CardBesideList key={selectedStudent.member.id} student={selectedStudent} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: widths.twoColumns,
    alignSelf: 'center',
  },
  list: { flex: 4 },
  card: { flex: 5 },
});
