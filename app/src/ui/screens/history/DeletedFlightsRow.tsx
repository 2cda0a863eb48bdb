import type { ReactNode } from 'react';

export const DeletedFlightsRow: () => ReactNode = () => null;
