import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Account } from '../application/account.ts';
import { Preferences } from '../application/preferences.ts';
import type { Services } from '../application/services.ts';
import { CrashBoundary } from './components/layout/CrashBoundary.tsx';
import { Frame } from './components/layout/Frame.tsx';
import { EmptyState } from './components/readouts/EmptyState.tsx';
import { Entrance } from './navigation/Entrance.tsx';
import { AppContext, type RunningApp } from './state/app.ts';
import { loadFonts } from './theme/fonts.ts';
import { ThemeProvider } from './theme/ThemeProvider.tsx';

/** The one place where the app is wired. Production, development and tests all come through it. */
async function wire(makeServices: () => Promise<Services>): Promise<RunningApp> {
  const fonts = loadFonts();
  const services = await makeServices();
  const account = new Account(services);
  const preferences = new Preferences(services.storage);
  await Promise.all([account.start(), preferences.load(), fonts]);
  return { services, account, preferences };
}

export function App({
  makeServices,
  onShown,
}: {
  makeServices: () => Promise<Services>;
  onShown?: () => void;
}) {
  const [app, setApp] = useState<RunningApp | Error>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const starting = wire(makeServices).catch((error: Error) => new Error(error.message));
    void starting.then(setApp).then(onShown);
    return () =>
      void starting.then((started) =>
        started instanceof Error ? undefined : started.account.stop(),
      );
  }, [makeServices, onShown, attempt]);

  if (!app) return null;
  return (
    <SafeAreaProvider>
      {app instanceof Error ? (
        <Frame title="Yawstring">
          <EmptyState
            icon="alert-triangle"
            title="Yawstring couldn't start"
            text={app.message}
            action={{ label: 'Try again', onPress: () => setAttempt(attempt + 1) }}
          />
        </Frame>
      ) : (
        <AppContext value={app}>
          <ThemeProvider>
            <CrashBoundary>
              <Entrance />
            </CrashBoundary>
          </ThemeProvider>
        </AppContext>
      )}
    </SafeAreaProvider>
  );
}
