import { LIGHT_COLOURS } from '@yawstring/contract/terms';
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
import { useDay } from '../../state/days.ts';
import { useClub, useSummaries } from '../../state/records.ts';
import { useIsDesk } from '../../theme/theme.ts';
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
  const routes = useRoutes();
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
          onPress={() => routes.navigate('NewFlight', { pilotId: student.member.id })}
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
  const summaryOf = useSummaries();
  const attendingIds = useDay(club.today)?.student_ids;
  const [filter, setFilter] = useState<StudentFilter>('all');
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState<string>();

  const students = useMemo(() => listStudents(club, summaryOf), [club, summaryOf]);
  const filtered = (by: StudentFilter) => filterStudents(students, by, attendingIds ?? []);
  const shown = filtered(filter).filter(({ member }) => matchesSearch(member.display_name, query));
  const filters: StudentFilter[] = attendingIds
    ? ['all', 'today', 'red', 'amber']
    : ['all', ...LIGHT_COLOURS];
  const beside = isDesk
    ? (students.find(({ member }) => member.id === chosenId) ?? shown[0])
    : undefined;
  // The first student stays open when a saved flight moves them down the list.
  if (beside && !chosenId) setChosenId(beside.member.id);
  const open = (studentId: string) =>
    isDesk ? setChosenId(studentId) : routes.navigate('Briefing', { studentId });
  const showAll = () => {
    setFilter('all');
    setQuery('');
  };

  const list = (
    <LongList
      items={shown}
      keyOf={({ member }) => member.id}
      draw={(student, index) => (
        <Panel joinsAbove={index > 0} joinsBelow={index < shown.length - 1}>
          <StudentRow student={student} highlighted={student === beside} onOpen={open} />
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
                label: `${capitalised(value)} ${filtered(value).length}`,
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
              text="Add them by name, or have the training head invite them."
            />
          )}
          {students.length > 0 && shown.length === 0 && (
            <EmptyState
              icon="search"
              title="No student matches"
              text="Try another name or filter."
              action={{ label: 'Show all', onPress: showAll }}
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
        {beside && (
          <View style={styles.card}>
            <CardBesideList key={beside.member.id} student={beside} />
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
