import type { Member } from '@yawstring/contract';
import { instructs, isHead } from '@yawstring/domain';
import type { ComponentType } from 'react';
import { AnotherClubScreen } from '../screens/account/AnotherClubScreen.tsx';
import { AircraftScreen } from '../screens/club/AircraftScreen.tsx';
import { InvitesScreen } from '../screens/club/InvitesScreen.tsx';
import { EditFlightScreen, NewFlightScreen } from '../screens/flights/FlightEntryScreens.tsx';
import { GradesScreen } from '../screens/grading/GradesScreen.tsx';
import { SettingsScreen } from '../screens/settings/SettingsScreen.tsx';
import { BriefingScreen } from '../screens/students/BriefingScreen.tsx';
import { OutboxScreen } from '../screens/sync/OutboxScreen.tsx';
import type { Routes, ScreenProps } from './routes.ts';

export type ScreenName = Exclude<keyof Routes, 'Home'>;

interface Entry<Name extends ScreenName> {
  /** Its address in the browser. It must not be one of the server's own routes. */
  path: string;
  component: ComponentType<ScreenProps<Name>>;
  openTo?: (me: Member) => boolean;
}

/** Every screen that opens over the tabs. */
export const SCREENS: { [Name in ScreenName]: Entry<Name> } = {
  Briefing: { path: 'students/:studentId', component: BriefingScreen, openTo: instructs },
  NewFlight: { path: 'new-flight', component: NewFlightScreen },
  EditFlight: { path: 'pilots/:pilotId/flights/:flightId/edit', component: EditFlightScreen },
  Grades: {
    path: 'students/:studentId/grade/:flightId?',
    component: GradesScreen,
    openTo: instructs,
  },
  Aircraft: { path: 'club/aircraft/:aircraftId?', component: AircraftScreen, openTo: isHead },
  Invites: { path: 'club/invites', component: InvitesScreen, openTo: isHead },
  JoinClub: { path: 'join', component: AnotherClubScreen },
  Outbox: { path: 'sync', component: OutboxScreen },
  Settings: { path: 'settings', component: SettingsScreen },
};
