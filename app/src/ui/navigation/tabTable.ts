import type { Member } from '@yawstring/contract';
import { instructs, isHead, isStudent } from '@yawstring/domain';
import type { ComponentType } from 'react';
import type { IconName } from '../components/index.ts';
import { ClubScreen } from '../screens/club/ClubScreen.tsx';
import { MyProgressScreen } from '../screens/progress/ProgressScreens.tsx';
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
  Club: { label: 'Club', icon: 'home', path: 'club', component: ClubScreen },
};

export function tabsFor(me: Member): TabName[] {
  if (!instructs(me)) return ['MyProgress'];
  return [
    'Students',
    ...(isStudent(me) ? (['MyProgress'] as const) : []),
    ...(isHead(me) ? (['Club'] as const) : []),
  ];
}
