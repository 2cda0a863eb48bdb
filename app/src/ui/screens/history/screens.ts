import { isHead } from '@yawstring/domain';
import type { ScreenTable } from '../../navigation/routes.ts';
import { DeletedFlightsScreen } from './DeletedFlightsScreen.tsx';
import { HistoryScreen } from './HistoryScreen.tsx';
import type { HistoryRoutes } from './routes.ts';

export const HISTORY_SCREENS: ScreenTable<keyof HistoryRoutes> = {
  History: { path: 'history/:table/:rowId', component: HistoryScreen, openTo: isHead },
  DeletedFlights: { path: 'club/deleted-flights', component: DeletedFlightsScreen, openTo: isHead },
};
