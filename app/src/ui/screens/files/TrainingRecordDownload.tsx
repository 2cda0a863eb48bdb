import type { ReactNode } from 'react';

export const TrainingRecordDownload: (props: { studentId: string }) => ReactNode = () => null;
