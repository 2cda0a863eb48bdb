import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Account } from '../application/account.ts';
import { Preferences } from '../application/preferences.ts';
import type { Services } from '../application/services.ts';
import { CrashBoundary } from './components/layout/CrashBoundary.tsx';
import { Frame } from './components/layout/Frame.tsx';
import { EmptyState } from './components/readouts/EmptyState.tsx';
import { GestureRoot } from './GestureRoot.tsx';
import { Entrance } from './navigation/Entrance.tsx';
import { AppContext, type RunningApp } from './state/app.ts';
import { loadFonts } from './theme/fonts.ts';
import { SystemBars } from './theme/SystemBars.tsx';
import { ThemeProvider } from './theme/ThemeProvider.tsx';

interface Props {
  makeServices: () => Promise<Services>;
  /** Called once the first screen, or the start-up error, has rendered. */
  onReady?: () => void;
}

/** The composition root for production, development and tests. */
async function initializeApp(makeServices: Props['makeServices']): Promise<RunningApp> {
  const fonts = loadFonts();
  const services = await makeServices();
  const account = new Account(services);
  const preferences = new Preferences(services.storage);
  await Promise.all([account.start(), preferences.load(), fonts]);
  return { services, account, preferences };
}

function AppContent({ makeServices, onReady }: Props) {
  const [app, setApp] = useState<RunningApp | Error>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const startup = initializeApp(makeServices).catch((error: Error) => new Error(error.message));
    void startup.then(setApp);
    return () =>
      void startup.then((result) => (result instanceof Error ? undefined : result.account.stop()));
  }, [makeServices, retryCount]);

  useEffect(() => {
    if (app) onReady?.();
  }, [app, onReady]);

  if (!app) return null;
  if (app instanceof Error)
    return (
      <Frame title="Yawstring">
        <SystemBars />
        <EmptyState
          icon="alert-triangle"
          title="Yawstring couldn't start"
          text={app.message}
          action={{ label: 'Try again', onPress: () => setRetryCount(retryCount + 1) }}
        />
      </Frame>
    );
  return (
    <AppContext value={app}>
      <ThemeProvider>
        <CrashBoundary>
          <Entrance />
        </CrashBoundary>
      </ThemeProvider>
    </AppContext>
  );
}

export function App(props: Props) {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <AppContent {...props} />
      </SafeAreaProvider>
    </GestureRoot>
  );
}
