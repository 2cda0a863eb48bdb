import type { ReactNode } from 'react';

export const LogbookDownloads: (props: { memberId: string }) => ReactNode = () => null;
