import type { ReactNode } from 'react';

export const TranscriptBar: () => ReactNode = () => null;
