import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Table } from '@yawstring/contract';

export type TabName = 'Students' | 'MyProgress' | 'Days' | 'Logbook' | 'Stats' | 'Club';

export type Routes = {
  Home: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  Briefing: { studentId: string };
  Progress: { studentId: string };
  Comments: { studentId: string };
  EditComment: { studentId: string; commentId: string };
  ExerciseHistory: { studentId: string; exerciseId: string };
  EarlierExperience: { studentId: string };
  PilotLogbook: { pilotId: string };
  Flight: { pilotId: string; flightId: string };
  NewFlight: { pilotId?: string; date?: string; repairs?: string } | undefined;
  EditFlight: { pilotId: string; flightId: string; asks?: 'landing'; relaunchedId?: string };
  Grades: { studentId: string; flightId?: string };
  Day: { date: string };
  PlanDay: { date?: string; only?: 'students' } | undefined;
  Weather: { date: string };
  Members: undefined;
  Member: { memberId: string };
  MemberMerge: { memberId: string; survivorId?: string };
  AddMembers: undefined;
  ClubDetails: undefined;
  Minimums: undefined;
  Syllabus: undefined;
  Exercise: { exerciseId?: string; phase?: string } | undefined;
  Phase: { phase: string };
  Aircraft: { aircraftId?: string } | undefined;
  Invites: { memberId?: string } | undefined;
  Invite: { code: string };
  JoinClub: { code?: string } | undefined;
  Outbox: undefined;
  Settings: undefined;
  Name: undefined;
  Password: undefined;
  DeleteAccount: undefined;
  Recordings: undefined;
  Import: undefined;
  History: { table: Table; rowId: string };
  DeletedFlights: { cursor?: string } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRoutes = () => useNavigation<NativeStackNavigationProp<Routes>>();
