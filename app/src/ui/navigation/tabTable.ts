import type { Member } from '@yawstring/contract';
import { instructs, isHead, isStudent } from '@yawstring/domain';
import type { ComponentType } from 'react';
import type { IconName } from '../components/index.ts';
import { ClubScreen } from '../screens/club/ClubScreen.tsx';
import { DaysScreen } from '../screens/days/DaysScreen.tsx';
import { MyLogbookScreen } from '../screens/logbook/LogbookScreens.tsx';
import { MyProgressScreen } from '../screens/progress/ProgressScreens.tsx';
import { StatsScreen } from '../screens/stats/StatsScreen.tsx';
import { StudentsScreen } from '../screens/students/StudentsScreen.tsx';
import type { TabName } from './routes.ts';

export const TABS: Record<
  TabName,
  { label: string; icon: IconName; path: string; component: ComponentType }
> = {
  Students: { label: 'Students', icon: 'users', path: 'students', component: StudentsScreen },
  MyProgress: {
    label: 'My progress',
    icon: 'trending-up',
    path: 'progress',
    component: MyProgressScreen,
  },
  Days: { label: 'Flight days', icon: 'calendar', path: 'days', component: DaysScreen },
  Logbook: { label: 'Logbook', icon: 'book-open', path: 'logbook', component: MyLogbookScreen },
  Stats: { label: 'Stats', icon: 'bar-chart-2', path: 'stats', component: StatsScreen },
  Club: { label: 'Club', icon: 'home', path: 'club', component: ClubScreen },
};

export function tabsFor(me: Member): TabName[] {
  if (!instructs(me))
    return isStudent(me) ? ['MyProgress', 'Logbook', 'Days'] : ['Logbook', 'Days'];
  return [
    'Students',
    'Days',
    'Logbook',
    ...(isStudent(me) ? (['MyProgress'] as const) : []),
    ...(isHead(me) ? (['Stats', 'Club'] as const) : []),
  ];
}
