import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Presence } from '../application/ports.ts';

export const presence: Presence = {
  isInForeground: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscriptions = [
      addNetworkStateListener(listener),
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
