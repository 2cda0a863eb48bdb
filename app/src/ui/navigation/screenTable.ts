import type { Member } from '@yawstring/contract';
import { instructs, isHead } from '@yawstring/domain';
import { createElement, type ComponentType } from 'react';
import { onDemand } from '../components/index.ts';
import { AnotherClubScreen } from '../screens/account/AnotherClubScreen.tsx';
import { AddMembersScreen } from '../screens/club/AddMembersScreen.tsx';
import { AircraftScreen } from '../screens/club/AircraftScreen.tsx';
import { ClubDetailsScreen } from '../screens/club/ClubDetailsScreen.tsx';
import { ExerciseScreen } from '../screens/club/ExerciseScreen.tsx';
import { InviteScreen } from '../screens/club/InviteScreen.tsx';
import { InvitesScreen } from '../screens/club/InvitesScreen.tsx';
import { MemberMergeScreen } from '../screens/club/MemberMergeScreen.tsx';
import { MemberScreen } from '../screens/club/MemberScreen.tsx';
import { MembersScreen } from '../screens/club/MembersScreen.tsx';
import { MinimumsScreen } from '../screens/club/MinimumsScreen.tsx';
import { PhaseScreen } from '../screens/club/PhaseScreen.tsx';
import { SyllabusScreen } from '../screens/club/SyllabusScreen.tsx';
import { DayScreen } from '../screens/days/DayScreen.tsx';
import { PlanDayScreen } from '../screens/days/PlanDayScreen.tsx';
import { WeatherScreen } from '../screens/days/WeatherScreen.tsx';
import { RecordingsScreen } from '../screens/dictation/RecordingsScreen.tsx';
import { DeleteAccountScreen } from '../screens/files/DeleteAccountScreen.tsx';
import { EditFlightScreen, NewFlightScreen } from '../screens/flights/FlightEntryScreens.tsx';
import { FlightScreen } from '../screens/flights/FlightScreen.tsx';
import { GradesScreen } from '../screens/grading/GradesScreen.tsx';
import { DeletedFlightsScreen } from '../screens/history/DeletedFlightsScreen.tsx';
import { HistoryScreen } from '../screens/history/HistoryScreen.tsx';
import { PilotLogbookScreen } from '../screens/logbook/LogbookScreens.tsx';
import { CommentsScreen } from '../screens/progress/CommentsScreen.tsx';
import { EarlierExperienceScreen } from '../screens/progress/EarlierExperienceScreen.tsx';
import { EditCommentScreen } from '../screens/progress/EditCommentScreen.tsx';
import { ExerciseHistoryScreen } from '../screens/progress/ExerciseHistoryScreen.tsx';
import { StudentProgressScreen } from '../screens/progress/ProgressScreens.tsx';
import { NameScreen } from '../screens/settings/NameScreen.tsx';
import { PasswordScreen } from '../screens/settings/PasswordScreen.tsx';
import { SettingsScreen } from '../screens/settings/SettingsScreen.tsx';
import { BriefingScreen } from '../screens/students/BriefingScreen.tsx';
import { OutboxScreen } from '../screens/sync/OutboxScreen.tsx';
import type { Routes, ScreenProps } from './routes.ts';
import { Screen } from './Screen.tsx';

export type ScreenName = Exclude<keyof Routes, 'Home'>;

type ScreenTable = {
  [Name in ScreenName]: {
    /** The URL path. It must not collide with an API route. */
    path: string;
    component: ComponentType<ScreenProps<Name>>;
    openTo?: (me: Member) => boolean;
  };
};

const ImportScreen = onDemand<ScreenProps<'Import'>>(
  async () => (await import('../screens/files/ImportScreen.tsx')).ImportScreen,
  (children) => createElement(Screen, { title: 'Import flights', children }),
);

/** Every screen that opens over the tabs. */
export const SCREENS: ScreenTable = {
  Briefing: { path: 'students/:studentId', component: BriefingScreen, openTo: instructs },
  Grades: {
    path: 'students/:studentId/grade/:flightId?',
    component: GradesScreen,
    openTo: instructs,
  },
  Progress: {
    path: 'students/:studentId/progress',
    component: StudentProgressScreen,
    openTo: instructs,
  },
  Comments: { path: 'students/:studentId/comments', component: CommentsScreen },
  EditComment: {
    path: 'students/:studentId/comments/:commentId',
    component: EditCommentScreen,
    openTo: instructs,
  },
  ExerciseHistory: {
    path: 'students/:studentId/exercises/:exerciseId',
    component: ExerciseHistoryScreen,
  },
  EarlierExperience: {
    path: 'students/:studentId/earlier-experience',
    component: EarlierExperienceScreen,
    openTo: isHead,
  },

  NewFlight: { path: 'new-flight', component: NewFlightScreen },
  PilotLogbook: {
    path: 'pilots/:pilotId/flights',
    component: PilotLogbookScreen,
    openTo: instructs,
  },
  Flight: { path: 'pilots/:pilotId/flights/:flightId', component: FlightScreen },
  EditFlight: { path: 'pilots/:pilotId/flights/:flightId/edit', component: EditFlightScreen },

  Day: { path: 'days/:date', component: DayScreen },
  PlanDay: { path: 'plan-day/:date?', component: PlanDayScreen, openTo: instructs },
  Weather: { path: 'days/:date/weather', component: WeatherScreen, openTo: instructs },

  Members: { path: 'club/members', component: MembersScreen, openTo: isHead },
  Member: { path: 'club/members/:memberId', component: MemberScreen, openTo: isHead },
  MemberMerge: {
    path: 'club/members/:memberId/merge',
    component: MemberMergeScreen,
    openTo: isHead,
  },
  AddMembers: { path: 'club/add-by-name', component: AddMembersScreen, openTo: instructs },
  Invites: { path: 'club/invites', component: InvitesScreen, openTo: isHead },
  Invite: { path: 'club/invites/:code', component: InviteScreen, openTo: isHead },
  Aircraft: { path: 'club/aircraft/:aircraftId?', component: AircraftScreen, openTo: isHead },
  ClubDetails: { path: 'club/details', component: ClubDetailsScreen, openTo: isHead },
  Minimums: { path: 'club/minimums', component: MinimumsScreen, openTo: isHead },
  Syllabus: { path: 'club/syllabus', component: SyllabusScreen, openTo: isHead },
  Exercise: { path: 'club/exercise/:exerciseId?', component: ExerciseScreen, openTo: isHead },
  Phase: { path: 'club/phase/:phase', component: PhaseScreen, openTo: isHead },
  Import: { path: 'club/import', component: ImportScreen, openTo: isHead },
  DeletedFlights: { path: 'club/deleted-flights', component: DeletedFlightsScreen, openTo: isHead },
  History: { path: 'history/:table/:rowId', component: HistoryScreen, openTo: isHead },

  Settings: { path: 'settings', component: SettingsScreen },
  Name: { path: 'settings/name', component: NameScreen },
  Password: { path: 'settings/password', component: PasswordScreen },
  JoinClub: { path: 'join', component: AnotherClubScreen },
  Outbox: { path: 'sync', component: OutboxScreen },
  DeleteAccount: { path: 'settings/delete-account', component: DeleteAccountScreen },
  // No role check: a former instructor must still be able to discard their recordings.
  Recordings: { path: 'recordings', component: RecordingsScreen },
};
