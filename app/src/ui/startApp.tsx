import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { Services } from '../application/services.ts';
import { App } from './App.tsx';

/** What an entry point calls, with the services that the app is to run on. */
export function startApp(makeServices: () => Promise<Services>): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App makeServices={makeServices} onReady={SplashScreen.hide} />);
}
