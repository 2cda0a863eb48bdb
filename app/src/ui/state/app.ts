import { createContext, use } from 'react';
import type { Account } from '../../application/account.ts';
import type { ClubSpace } from '../../application/clubSpace.ts';
import type { Preferences } from '../../application/preferences.ts';
import type { Services } from '../../application/services.ts';

export interface RunningApp {
  services: Services;
  account: Account;
  preferences: Preferences;
}

export const AppContext = createContext<RunningApp | null>(null);
export const SpaceContext = createContext<ClubSpace | null>(null);

export function useApp(): RunningApp {
  const app = use(AppContext);
  if (!app) throw new Error('The app has not started');
  return app;
}

export function useSpace(): ClubSpace {
  const space = use(SpaceContext);
  if (!space) throw new Error('No club is open');
  return space;
}
