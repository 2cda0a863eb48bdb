import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabName = 'Students' | 'MyProgress' | 'Club';

export type Routes = {
  Home: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  Briefing: { studentId: string };
  NewFlight: { pilotId?: string; date?: string; repairs?: string } | undefined;
  EditFlight: { pilotId: string; flightId: string; asks?: 'landing' };
  Grades: { studentId: string; flightId?: string };
  Aircraft: { aircraftId?: string } | undefined;
  Invites: { memberId?: string } | undefined;
  JoinClub: { code?: string } | undefined;
  Outbox: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRoutes = () => useNavigation<NativeStackNavigationProp<Routes>>();
