import type { ReactNode } from 'react';
import type { Flight } from '@yawstring/contract';

export const TrackPanel: (props: { flight: Flight }) => ReactNode = () => null;
