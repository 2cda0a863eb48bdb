import type { ReactNode } from 'react';
import type { Table } from '@yawstring/contract';

export const HistoryRow: (props: { table: Table; id: string }) => ReactNode = () => null;
