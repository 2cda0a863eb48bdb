import type { ReactNode } from 'react';

export const YourDataRows: () => ReactNode = () => null;
