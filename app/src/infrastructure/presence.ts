import { dequal } from 'dequal/lite';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Presence } from '../application/ports.ts';

export const presence: Presence = {
  isInForeground: () => AppState.currentState !== 'background',
  onChange(listener) {
    let previousState: NetworkState | undefined;
    const subscriptions = [
      // Android repeats the state whenever signal strength or bandwidth changes, which would
      // bypass the retry delays.
      addNetworkStateListener((networkState) => {
        if (dequal(networkState, previousState)) return;
        previousState = networkState;
        listener();
      }),
      AppState.addEventListener('change', (appState) => appState === 'active' && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
