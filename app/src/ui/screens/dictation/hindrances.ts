import { Linking, Platform } from 'react-native';
import type { Action } from '../../components/index.ts';

export interface Hindrance {
  title: string;
  text?: string;
  action?: Action | false;
  opensField?: boolean;
}

export const HINDRANCES = {
  denied: {
    title: 'Microphone off — type your comment',
    action: Platform.OS !== 'web' && {
      label: 'Phone settings',
      onPress: () => Linking.openSettings(),
    },
    opensField: true,
  },
  not_set_up: {
    title: 'Dictation is not set up — type your comment',
    text: "Whoever runs your club's server can switch it on.",
    opensField: true,
  },
  failed: {
    title: "Couldn't record — type your comment",
    text: 'A call or another app may be using the microphone.',
    opensField: true,
  },
  too_short: { title: 'Nothing heard', text: 'Tap the microphone, speak, then tap again.' },
  time_up: { title: 'Stopped at 3 minutes', text: 'Tap the microphone to go on.' },
  storage_full: {
    title: 'Recording not kept yet',
    text: "This device's storage is full. Free some space before you leave this screen.",
  },
} satisfies Record<string, Hindrance>;
