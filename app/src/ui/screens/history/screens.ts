import type { ScreenTable } from '../../navigation/routes.ts';
import type { HistoryRoutes } from './routes.ts';

export const HISTORY_SCREENS: ScreenTable<keyof HistoryRoutes> = {};
