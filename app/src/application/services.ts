import type { Device } from './ports.ts';

/** Everything that an entry point hands to the app. */
export interface Services extends Device {
  /** Where a browser opens the app; invite links begin with it. */
  appUrl: string;
}
