import { instructs, isHead } from '@yawstring/domain';
import { AnotherClubScreen } from '../screens/account/AnotherClubScreen.tsx';
import { AircraftScreen } from '../screens/club/AircraftScreen.tsx';
import { InvitesScreen } from '../screens/club/InvitesScreen.tsx';
import { EditFlightScreen, NewFlightScreen } from '../screens/flights/FlightEntryScreens.tsx';
import { GradesScreen } from '../screens/grading/GradesScreen.tsx';
import { SettingsScreen } from '../screens/settings/SettingsScreen.tsx';
import { BriefingScreen } from '../screens/students/BriefingScreen.tsx';
import { OutboxScreen } from '../screens/sync/OutboxScreen.tsx';
import { TRACK_SCREENS } from '../screens/tracks/screens.ts';
import { FILE_SCREENS } from '../screens/files/screens.ts';
import { HISTORY_SCREENS } from '../screens/history/screens.ts';
import { DICTATION_SCREENS } from '../screens/dictation/screens.ts';
import type { Routes, ScreenTable } from './routes.ts';

export type ScreenName = Exclude<keyof Routes, 'Home'>;

/** Every screen that opens over the tabs. */
export const SCREENS: ScreenTable<ScreenName> = {
  ...TRACK_SCREENS,
  ...FILE_SCREENS,
  ...HISTORY_SCREENS,
  ...DICTATION_SCREENS,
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
