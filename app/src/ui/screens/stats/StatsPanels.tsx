import type { Stats } from '@yawstring/contract';
import { GRADE_LETTERS } from '@yawstring/contract/terms';
import { isActiveStudent, STALLED_AFTER_DAYS, stallOf } from '@yawstring/domain';
import { counted, hoursAndMinutes, shortDate } from '@yawstring/format';
import { useMemo } from 'react';
import {
  Figures,
  FirstFew,
  Fold,
  Inline,
  ListRow,
  Panel,
  Remark,
  Section,
  Text,
} from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useClub, useSummaries } from '../../state/records.ts';
import { ExerciseName, GRADE_LOOKS } from '../grading/gradeLooks.tsx';
import { TallyRow } from '../logbook/TallyRow.tsx';
import { ColumnChart, Legend, SlicedBar } from './charts.tsx';
import { groupWeeksIntoColumns } from './weekColumns.ts';

const FIRST_ROWS = 6;
const DUAL = { name: 'Dual', ink: 'info' } as const;
const SOLO = { name: 'Solo', ink: 'go', hollow: true } as const;
const GRADE_SLICES = GRADE_LETTERS.map((letter) => ({
  letter,
  name: GRADE_LOOKS[letter].short,
  ink: GRADE_LOOKS[letter].ink,
  hollow: letter === 'D' || letter === 'S',
}));

export function WeeksPanel({ weeks }: Pick<Stats, 'weeks'>) {
  const { today } = useClub();
  const sumField = (field: 'flights' | 'minutes') =>
    weeks.reduce((total, week) => total + week[field], 0);
  const flightCounts = weeks.map(({ flights }) => flights);
  const flyingWeekCount = flightCounts.filter((count) => count > 0).length;
  if (flyingWeekCount === 0)
    return (
      <Panel title="Flights per week">
        <Remark>Nothing was flown in this period.</Remark>
      </Panel>
    );
  const { weeksPerColumn, totals } = groupWeeksIntoColumns(flightCounts);
  const columnPeriod = weeksPerColumn === 1 ? 'week' : `${weeksPerColumn} weeks`;
  return (
    <Panel title="Flights per week" note={`${counted(flyingWeekCount, 'week')} flown`}>
      <Figures
        figures={[
          { label: 'Flights', value: sumField('flights') },
          { label: 'Hours', value: hoursAndMinutes(sumField('minutes')) },
          {
            label: 'Average',
            value: (sumField('flights') / flyingWeekCount).toFixed(1),
          },
        ]}
      />
      <Section>
        <Text as="label">
          {weeksPerColumn === 1 ? 'Busiest week' : 'Tallest column'}:{' '}
          {counted(Math.max(...totals), 'flight')}
        </Text>
        <ColumnChart values={totals} label={`Flights per ${columnPeriod}; the figures follow`} />
        <Inline spread>
          {[...new Set([weeks[0], weeks.at(-1)])].map(
            (week) =>
              week && (
                <Text key={week.monday} as="label">
                  {shortDate(week.monday, today)}
                </Text>
              ),
          )}
        </Inline>
        {weeksPerColumn > 1 && <Text as="secondary">Each column is up to {columnPeriod}.</Text>}
      </Section>
      <Fold title="Week by week">
        <FirstFew
          items={[...weeks].reverse()}
          count={13}
          draw={({ monday, flights, minutes }) => (
            <TallyRow
              key={monday}
              title={`From ${shortDate(monday, today)}`}
              tally={{ launches: flights, minutes }}
            />
          )}
        />
      </Fold>
    </Panel>
  );
}

export function StudentTimePanel({ students }: Pick<Stats, 'students'>) {
  const { nameOf } = useClub();
  const routes = useRoutes();
  const most = students[0] && students[0].dual_min + students[0].solo_min;
  return (
    <Panel title="Time per student" note={students.length}>
      {students.length === 0 ? (
        <Remark>No student flew in this period.</Remark>
      ) : (
        <Section>
          <Legend entries={[DUAL, SOLO]} />
        </Section>
      )}
      <FirstFew
        items={students}
        count={FIRST_ROWS}
        draw={({ student_id, flights, dual_min, solo_min }) => (
          <ListRow
            key={student_id}
            title={nameOf(student_id)}
            detail={`${counted(flights, 'flight')} · dual ${hoursAndMinutes(dual_min)} · solo ${hoursAndMinutes(solo_min)}`}
            mark={null}
            trailing={
              <Text as="code">
                {hoursAndMinutes(dual_min + solo_min).padStart(hoursAndMinutes(most ?? 0).length)}
              </Text>
            }
            onPress={() => routes.navigate('Briefing', { studentId: student_id })}
          >
            <SlicedBar
              whole={most}
              slices={[
                { ...DUAL, value: dual_min },
                { ...SOLO, value: solo_min },
              ]}
            />
          </ListRow>
        )}
      />
    </Panel>
  );
}

export function GradesPanel({ exercises }: Pick<Stats, 'exercises'>) {
  const { rows } = useClub();
  return (
    <Panel title="Grades per exercise" note="Hardest first">
      {exercises.length === 0 ? (
        <Remark>Nothing was graded in this period.</Remark>
      ) : (
        <Section>
          <Legend entries={GRADE_SLICES} />
        </Section>
      )}
      <FirstFew
        items={exercises}
        count={FIRST_ROWS}
        draw={(counts) => {
          const exercise = rows.find('exercises', counts.exercise_id);
          return (
            <ListRow
              key={counts.exercise_id}
              title={exercise && <ExerciseName exercise={exercise} />}
              detail={GRADE_SLICES.map(
                ({ letter, name }) => `${counts[letter]} ${name.toLowerCase()}`,
              ).join(' · ')}
            >
              <SlicedBar
                slices={GRADE_SLICES.map((slice) => ({ ...slice, value: counts[slice.letter] }))}
              />
            </ListRow>
          );
        }}
      />
    </Panel>
  );
}

export function StalledPanel() {
  const club = useClub();
  const routes = useRoutes();
  const summaryOf = useSummaries();
  const stalled = useMemo(
    () =>
      club.members
        .filter(isActiveStudent)
        .flatMap((member) => {
          const stall = stallOf(member, summaryOf(member.id), club.syllabus, club);
          return stall ? { member, ...stall } : [];
        })
        .sort((a, b) => b.days - a.days),
    [club, summaryOf],
  );
  return (
    <Panel title={`Stalled over ${STALLED_AFTER_DAYS} days`} note={stalled.length}>
      {stalled.length === 0 && <Remark>No student is stalled.</Remark>}
      <FirstFew
        items={stalled}
        count={FIRST_ROWS}
        draw={({ member, cause, days }) => (
          <ListRow
            key={member.id}
            title={member.display_name}
            detail={`${cause} for ${days} days`}
            detailInk="caution"
            onPress={() => routes.navigate('Briefing', { studentId: member.id })}
          />
        )}
      />
    </Panel>
  );
}
