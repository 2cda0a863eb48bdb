import type { ReactNode } from 'react';

export const ClubFilesRows: () => ReactNode = () => null;
