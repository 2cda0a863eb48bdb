import type { Stats } from '@yawstring/contract';
import { recentMoment } from '@yawstring/format';
import { useState } from 'react';
import { Columns, Loading, Notice, Options } from '../../components/index.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useFetched } from '../../state/fetched.ts';
import { useClub } from '../../state/records.ts';
import { periodOptions, periodsUntil, type PeriodName } from '../logbook/periods.ts';
import { GradesPanel, StalledPanel, StudentTimePanel, WeeksPanel } from './StatsPanels.tsx';

export function StatsScreen() {
  const { club, zone, today } = useClub();
  const [period, setPeriod] = useState<PeriodName>('weeks12');
  const { label, ...dates } = periodsUntil(today)[period];
  const {
    answer: stats,
    fetchedAt,
    failure,
    reload,
  } = useFetched<Stats>(`/stats?${new URLSearchParams(dates)}`, `/stats/${period}`);
  return (
    <Screen title="Stats" context={club.name} wide>
      <Options label="Period" options={periodOptions(today)} value={period} onChoose={setPeriod} />
      {!!failure && (
        <Notice
          ink="caution"
          title={
            fetchedAt
              ? `Figures from ${recentMoment(fetchedAt, zone, today)}`
              : "Couldn't load this period"
          }
          text="New figures need a connection."
          action={{ label: 'Retry', onPress: reload }}
        />
      )}
      {stats && (
        <Columns
          left={
            <>
              <WeeksPanel weeks={stats.weeks} />
              <StudentTimePanel students={stats.students} />
            </>
          }
          right={
            <>
              <StalledPanel />
              <GradesPanel exercises={stats.exercises} />
            </>
          }
        />
      )}
      {!stats && (failure ? <StalledPanel /> : <Loading />)}
    </Screen>
  );
}
