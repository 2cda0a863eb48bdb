import type { ScreenTable } from '../../navigation/routes.ts';
import { RecordingsScreen } from './RecordingsScreen.tsx';
import type { DictationRoutes } from './routes.ts';

export const DICTATION_SCREENS: ScreenTable<keyof DictationRoutes> = {
  // Open to all: someone who no longer instructs must still be able to discard theirs.
  Recordings: { path: 'recordings', component: RecordingsScreen },
};
