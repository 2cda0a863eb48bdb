import type { ReactNode } from 'react';

export const GpsPermissionPanel: () => ReactNode = () => null;
