import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { Routes, TabName } from './routes.ts';
import { SCREENS } from './screenTable.ts';
import { TABS } from './tabTable.ts';

const getPaths = (table: Record<string, { path: string }>) =>
  Object.fromEntries(Object.entries(table).map(([name, { path }]) => [name, path]));

/** Returns the tab whose list leads to `path`, if there is one. */
function findParentTab(path: string): TabName | undefined {
  const [firstSegment] = path.split(/[/?]/).filter(Boolean);
  if (firstSegment === 'pilots') return 'Logbook';
  if (firstSegment === 'plan-day') return 'Days';
  return (Object.keys(TABS) as TabName[]).find((name) => TABS[name].path === firstSegment);
}

export const createLinkingOptions = (
  appUrl: string,
  isLaunchUrlStale = false,
): LinkingOptions<Routes> => ({
  prefixes: ['yawstring://', appUrl],
  // A phone reports its launch URL to every new navigator, which would undo a switch of clubs.
  ...(isLaunchUrlStale && { getInitialURL: () => null }),
  config: {
    initialRouteName: 'Home',
    screens: { Home: { screens: getPaths(TABS) }, ...getPaths(SCREENS) },
  },
  // A link or a reload has no history, so Back needs the parent tab placed under the screen.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const parentTab = findParentTab(path);
    const screenRoute = state?.routes[1];
    if (!parentTab || !screenRoute) return state;
    return { routes: [{ name: 'Home', state: { routes: [{ name: parentTab }] } }, screenRoute] };
  },
});
