import type { ReactNode } from 'react';

export const RecordingBar: () => ReactNode = () => null;
