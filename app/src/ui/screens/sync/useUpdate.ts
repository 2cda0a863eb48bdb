import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { Updates } from '../../../application/ports.ts';
import { useApp } from '../../state/app.ts';

const NO_UPDATES: Updates = createStore(() => ({}));

/** What switches to a newer version of the app, once one is on this device. */
export const useUpdate = (): (() => void) | undefined =>
  useStore(useApp().services.updates ?? NO_UPDATES).install;
