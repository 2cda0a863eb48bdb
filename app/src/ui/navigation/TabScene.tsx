import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { createStore } from 'zustand';
import { CrashBoundary } from '../components/layout/CrashBoundary.tsx';
import { useSpace } from '../state/app.ts';
import { RecordsSubscriptionContext } from '../state/records.ts';

/**
 * Forwards record changes only while `isFocused`, and once on regaining focus. Unfocused tabs stay
 * mounted, and would otherwise recompute their lists on every save.
 */
function useFocusedSubscription(isFocused: boolean) {
  const { records } = useSpace();
  const [versionStore] = useState(() => createStore(() => 0));
  useLayoutEffect(() => {
    if (!isFocused) return;
    const notifySubscribers = () => versionStore.setState((version) => version + 1);
    notifySubscribers();
    return records.subscribe(notifySubscribers);
  }, [isFocused, records, versionStore]);
  return versionStore.subscribe;
}

export function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const subscribe = useFocusedSubscription(isFocused);
  // A browser keeps unfocused tabs in the DOM, where the keyboard could still reach them.
  const isHidden = !isFocused && Platform.OS === 'web';
  return (
    <RecordsSubscriptionContext value={subscribe}>
      <View style={[styles.scene, isHidden && ({ visibility: 'hidden' } as ViewStyle)]}>
        <CrashBoundary>{children}</CrashBoundary>
      </View>
    </RecordsSubscriptionContext>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
