import { isHead } from '@yawstring/domain';
import { createElement } from 'react';
import { onDemand } from '../../components/index.ts';
import type { ScreenTable } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { DeleteAccountScreen } from './DeleteAccountScreen.tsx';
import type { FileRoutes } from './routes.ts';

export const FILE_SCREENS: ScreenTable<keyof FileRoutes> = {
  Import: {
    path: 'club/import',
    openTo: isHead,
    component: onDemand(
      async () => (await import('./ImportScreen.tsx')).ImportScreen,
      (children) => createElement(Screen, { title: 'Import flights', children }),
    ),
  },
  DeleteAccount: { path: 'settings/delete-account', component: DeleteAccountScreen },
};
