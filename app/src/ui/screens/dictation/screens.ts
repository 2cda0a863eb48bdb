import type { ScreenTable } from '../../navigation/routes.ts';
import type { DictationRoutes } from './routes.ts';

export const DICTATION_SCREENS: ScreenTable<keyof DictationRoutes> = {};
