import type { ClubSpace } from '../../../application/clubSpace.ts';
import { ignoreFailure } from '../../../application/storedJson.ts';
import type { LastLaunch } from './flightForm.ts';

const KEY = 'last-launch';

export const lastLaunch = ({ memos }: ClubSpace) => memos.get(KEY) as LastLaunch | undefined;

export const rememberLaunch = ({ memos }: ClubSpace, { aircraft_id, launch }: LastLaunch): void =>
  void ignoreFailure(memos.set(KEY, { aircraft_id, launch }));
