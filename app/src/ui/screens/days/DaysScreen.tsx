import { useFocusEffect } from '@react-navigation/native';
import type { DayState, Flight, FlightDay } from '@yawstring/contract';
import { compareText, isHead, isInTheAir, tallyOf } from '@yawstring/domain';
import { listAttendingStudents } from '@yawstring/domain/days/attendance';
import { counted, hoursAndMinutes, weekdayDate } from '@yawstring/format';
import { space, type Ink } from '@yawstring/tokens';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { monthShelf } from '../../../application/records/shelves.ts';
import {
  Button,
  EmptyState,
  Figures,
  ListRow,
  Loading,
  LongList,
  Notice,
  Panel,
  Pill,
  Text,
} from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { useFlightsOfDay } from '../../state/days.ts';
import {
  useClub,
  useHasHistory,
  useRecords,
  useShelves,
  type ClubView,
} from '../../state/records.ts';
import { tallyText } from '../flights/flightWords.ts';

const DAY_INKS: Record<DayState, Ink> = {
  planned: 'info',
  active: 'go',
  debrief: 'caution',
  closed: 'softInk',
};
const MONTHS_AT_A_TIME = 3;
/** A connection that only hangs is as poor as one that fails. */
const REFRESH_TIMEOUT_MS = 6_000;

const groupOf = (day: FlightDay | undefined, today: string) =>
  day && (day.date === today ? 'Today' : day.date > today ? 'Coming up' : 'Earlier');

function todayFirst(days: FlightDay[], today: string): FlightDay[] {
  const inOrder = days.filter((day) => !day.deleted).sort((a, b) => compareText(a.date, b.date));
  return [
    ...inOrder.filter(({ date }) => date >= today),
    ...inOrder.filter(({ date }) => date < today).reverse(),
  ];
}

function formatDayCounts(day: FlightDay, flights: Flight[], { members, today }: ClubView): string {
  const students = counted(listAttendingStudents(day, flights, members).length, 'student');
  return day.date >= today
    ? `${students} · ${counted(day.instructor_ids.length, 'instructor')}`
    : `${students} · ${tallyText(tallyOf(flights))}`;
}

function DayFigures({ flights }: { flights: Flight[] }) {
  const { launches, minutes } = tallyOf(flights);
  return (
    <Figures
      figures={[
        { label: 'In the air', value: flights.filter(isInTheAir).length },
        { label: 'Landed', value: launches },
        { label: 'Hours', value: hoursAndMinutes(minutes) },
      ]}
    />
  );
}

function DayRow({ day }: { day: FlightDay }) {
  const club = useClub();
  const { me, today } = club;
  const routes = useRoutes();
  const cachedFlights = useFlightsOfDay(day.date);
  // Until the first pull completes, the cache holds only part of a day's flights.
  const flights = useHasHistory() ? cachedFlights : undefined;
  const isExpected =
    day.date >= today && [...day.instructor_ids, ...day.student_ids].includes(me.id);
  return (
    <>
      <ListRow
        title={weekdayDate(day.date, today)}
        detail={flights ? formatDayCounts(day, flights, club) : 'Counting flights…'}
        trailing={
          <Pill ink={DAY_INKS[day.state]} filled={day.state === 'active'}>
            {day.state}
          </Pill>
        }
        onPress={() => routes.navigate('Day', { date: day.date })}
      >
        {isExpected && (
          <Text as="option" ink="go">
            You are on the list
          </Text>
        )}
      </ListRow>
      {flights && day.date === today && day.state !== 'planned' && <DayFigures flights={flights} />}
    </>
  );
}

/** Asks the server for news whenever the list is opened, and tells whether that failed. */
function useRefreshOnOpening(): { failed: boolean; retry: () => void } {
  const { sync } = useSpace();
  const outcome = useStore(sync.store, (state) => state.outcome);
  const [slow, setSlow] = useState(false);
  const retry = useCallback(() => {
    const timer = setTimeout(
      () => setSlow(sync.store.getState().progress === undefined),
      REFRESH_TIMEOUT_MS,
    );
    void sync.pass().then((ended) => {
      clearTimeout(timer);
      setSlow(false);
      // This ends a long wait between retries.
      if (ended === 'synced') sync.now();
    });
  }, [sync]);
  useFocusEffect(retry);
  return { failed: slow || outcome === 'unreachable', retry };
}

export function DaysScreen() {
  const { club, me, today } = useClub();
  const routes = useRoutes();
  const hasHistory = useHasHistory();
  const { failed, retry } = useRefreshOnOpening();
  const months = useRecords((records) => records.months());
  const [pastMonths, setPastMonths] = useState(MONTHS_AT_A_TIME);
  const shownMonths = months.slice(
    0,
    months.filter((month) => month >= today.slice(0, 7)).length + pastMonths,
  );
  const hasEarlier = shownMonths.length < months.length;
  const showEarlier = () => hasEarlier && setPastMonths(pastMonths + MONTHS_AT_A_TIME);

  // The list stays as it is, and where it is, while earlier months load.
  const loaded = useShelves(...shownMonths.map(monthShelf));
  const [rows, setRows] = useState(loaded);
  if (loaded && loaded !== rows) setRows(loaded);
  const days = useMemo(() => todayFirst(rows ?? [], today), [rows, today]);

  return (
    <Screen
      title="Flight days"
      context={club.name}
      fixed
      action={
        isHead(me) && { label: 'New day', icon: 'plus', onPress: () => routes.navigate('PlanDay') }
      }
    >
      <LongList
        items={days}
        keyOf={({ id }) => id}
        onEndReached={showEarlier}
        above={
          failed && (
            <Notice
              ink="caution"
              title="Couldn't load planned days"
              text={days.length > 0 ? 'These are the days on this device.' : undefined}
              action={{ label: 'Retry', onPress: retry }}
            />
          )
        }
        draw={(day, index) => {
          const [above, group, below] = [days[index - 1], day, days[index + 1]].map((each) =>
            groupOf(each, today),
          );
          return (
            <View style={above && above !== group && { paddingTop: space.md }}>
              <Panel
                title={above === group ? undefined : group}
                joinsAbove={above === group}
                joinsBelow={below === group}
              >
                <DayRow day={day} />
              </Panel>
            </View>
          );
        }}
        below={
          <>
            {hasEarlier && <Button label="Earlier days" onPress={showEarlier} />}
            {!hasHistory && !failed && <Loading />}
            {hasHistory && rows && days.length === 0 && !hasEarlier && (
              <EmptyState
                icon="calendar"
                title="No flight days yet"
                text={
                  isHead(me)
                    ? 'Plan the first one, with its programme and who is coming.'
                    : 'Days appear here once the training head plans them.'
                }
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
