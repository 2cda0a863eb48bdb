import { Button, FieldError } from '../../components/index.ts';
import { useMemberDownload } from './useDownload.ts';

export function TrainingRecordDownload({ studentId }: { studentId: string }) {
  const record = useMemberDownload(studentId, 'training-record.pdf', 'Training record');
  return (
    <>
      <Button icon="printer" label="Training record as PDF" {...record} />
      <FieldError>{record.failure}</FieldError>
    </>
  );
}
