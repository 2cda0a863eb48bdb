import type { ScreenTable } from '../../navigation/routes.ts';
import type { FileRoutes } from './routes.ts';

export const FILE_SCREENS: ScreenTable<keyof FileRoutes> = {};
