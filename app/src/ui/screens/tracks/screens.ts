import type { ScreenTable } from '../../navigation/routes.ts';
import type { TrackRoutes } from './routes.ts';

export const TRACK_SCREENS: ScreenTable<keyof TrackRoutes> = {};
