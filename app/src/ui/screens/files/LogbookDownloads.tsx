import { Button, ButtonRow, FieldError, Text } from '../../components/index.ts';
import { useMemberDownload } from './useDownload.ts';

export function LogbookDownloads({ memberId }: { memberId: string }) {
  const pdf = useMemberDownload(memberId, 'logbook.pdf', 'Logbook');
  const csv = useMemberDownload(memberId, 'logbook.csv', 'Logbook');
  return (
    <>
      <Text as="label">Download the whole logbook</Text>
      <ButtonRow>
        <Button icon="printer" label="PDF" spoken="Logbook as PDF" {...pdf} />
        <Button icon="download" label="CSV" spoken="Logbook as CSV" {...csv} />
      </ButtonRow>
      <FieldError>{pdf.failure ?? csv.failure}</FieldError>
    </>
  );
}
