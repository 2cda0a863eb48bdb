import { Fragment, lazy, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';

// A browser needs no root view, and a static import would add the library to its start bundle.
const RootView =
  Platform.OS === 'web'
    ? Fragment
    : lazy(async () => ({
        default: (await import('react-native-gesture-handler')).GestureHandlerRootView,
      }));

/** Must enclose every ScrollView: on Android one outside it would intercept a vertical pan. */
export function GestureRoot({ children }: { children: ReactNode }) {
  return (
    <Suspense>
      <RootView>{children}</RootView>
    </Suspense>
  );
}
