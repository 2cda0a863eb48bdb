import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { isHead, isStudent } from '@yawstring/domain';
import { useEffect, useMemo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CrashBoundary } from '../components/layout/CrashBoundary.tsx';
import { OwnBadgeWatch } from '../screens/progress/CelebrationCard.tsx';
import { useApp } from '../state/app.ts';
import { ClubContext, useClub, useClubView, type ClubView } from '../state/records.ts';
import { useIsDesk, usePalette } from '../theme/theme.ts';
import { createLinkingOptions } from './linking.ts';
import { useRoutes, type Routes, type TabName } from './routes.ts';
import { SCREENS, type ScreenName } from './screenTable.ts';
import { TabBar } from './TabBar.tsx';
import { TabScene } from './TabScene.tsx';
import { TABS, tabsFor } from './tabTable.ts';

const Stack = createNativeStackNavigator<Routes>();
const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

/** A head whose club has no aircraft yet starts where it is set up. */
const firstTab = ({ me, club, aircraft }: ClubView) =>
  isHead(me) && aircraft.length === 0 && !club.syllabus_checked ? 'Club' : tabsFor(me)[0];

/** Opens the invite that a user who already has a club followed before signing in. */
function usePendingInvite(): void {
  const { preferences } = useApp();
  const routes = useRoutes();
  const code = useStore(preferences.store, (state) => state.inviteCode);
  useEffect(() => {
    if (!code) return;
    preferences.set({ inviteCode: undefined });
    routes.navigate('JoinClub', { code });
  }, [code, preferences, routes]);
}

function Home() {
  usePendingInvite();
  const club = useClub();
  const isDesk = useIsDesk();
  return (
    <Tabs.Navigator
      initialRouteName={firstTab(club)}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state, navigation }) =>
        !isDesk && (
          <TabBar
            place="bottom"
            current={state.routeNames[state.index]}
            onOpen={(tab) => navigation.navigate(tab)}
          />
        )
      }
    >
      {tabsFor(club.me).map((name) => (
        <Tabs.Screen key={name} name={name} component={TABS[name].component} />
      ))}
    </Tabs.Navigator>
  );
}

export function ClubNavigator({ isLaunchUrlStale }: { isLaunchUrlStale: boolean }) {
  const { appUrl } = useApp().services;
  const club = useClubView();
  const { canvas } = usePalette();
  const isDesk = useIsDesk();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }),
    [canvas],
  );
  const linking = useMemo(
    () => createLinkingOptions(appUrl, isLaunchUrlStale),
    [appUrl, isLaunchUrlStale],
  );
  const screenNames = (Object.keys(SCREENS) as ScreenName[]).filter(
    (name) => SCREENS[name].openTo?.(club.me) ?? true,
  );

  return (
    <ClubContext value={club}>
      {isStudent(club.me) && <OwnBadgeWatch />}
      <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children, navigation }) => (
            <CrashBoundary onBack={navigation.goBack}>{children}</CrashBoundary>
          )}
          layout={({ children, state, navigation }) => (
            <View style={styles.desk}>
              {isDesk && (
                <TabBar
                  place="side"
                  current={
                    (state.routes[0] && getFocusedRouteNameFromRoute(state.routes[0])) ??
                    firstTab(club)
                  }
                  onOpen={(screen) => navigation.navigate('Home', { screen }, { pop: true })}
                />
              )}
              <View style={styles.fill}>{children}</View>
            </View>
          )}
        >
          <Stack.Screen name="Home" component={Home} />
          {screenNames.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              component={SCREENS[name].component as ComponentType}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </ClubContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, desk: { flex: 1, flexDirection: 'row' } });
