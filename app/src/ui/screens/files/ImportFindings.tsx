import type { ImportPreview } from '@yawstring/contract/imports';
import { formatLandingTime } from '@yawstring/domain';
import { capitalised, counted, getClubDate, getClubTime, shortDate } from '@yawstring/format';
import { FieldError, ListRow, Notice, Panel } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';
import { useClub } from '../../state/records.ts';
import { linesText, namesEveryLine, skippedReport } from './importWords.ts';

const MOST_REASONS_SHOWN = 20;

export function SampleFlights({ sample }: Pick<ImportPreview, 'sample'>) {
  const { zone, today } = useClub();
  if (sample.length === 0) return null;
  return (
    <Panel title="Check a few" note="Club time">
      {sample.map(({ pilot, instructor, registration, launch, takeoff_at, landing_at }, index) => (
        <ListRow
          key={index}
          label={`${shortDate(getClubDate(takeoff_at, zone), today)} · ${getClubTime(takeoff_at, zone)}–${formatLandingTime(takeoff_at, landing_at, zone)}`}
          title={pilot}
          detail={`${instructor ? `Student, with instructor ${instructor}` : 'No instructor on board'} · ${registration} · ${capitalised(launch)}`}
        />
      ))}
    </Panel>
  );
}

export function OverlapNotice({ lines }: { lines: number[] }) {
  if (lines.length === 0) return null;
  return (
    <Notice
      ink="caution"
      title={`${counted(lines.length, 'flight')} overlap`}
      text={`${linesText(lines)}: an aircraft or a person is on two flights at once. Correct the times in the file, or import them as they are.`}
    />
  );
}

export function SkippedRows({ skipped }: Pick<ImportPreview, 'skipped'>) {
  const { documents } = useApp().services;
  const attempt = useAttempt();
  if (skipped.length === 0) return null;
  const saveReport = () =>
    documents.offer(
      'Skipped-rows.txt',
      'text/plain',
      new TextEncoder().encode(skippedReport(skipped)),
    );
  return (
    <Panel title="Skipped rows">
      {skipped.slice(0, MOST_REASONS_SHOWN).map(({ reason, lines }) => (
        <ListRow key={reason} title={reason} detail={linesText(lines)} detailInk="caution" />
      ))}
      {(skipped.length > MOST_REASONS_SHOWN || !skipped.every(namesEveryLine)) && (
        <ListRow
          icon="download"
          title="Download the whole list"
          mark={null}
          onPress={() => attempt.run(saveReport)}
        >
          <FieldError>{attempt.failureBeyond()}</FieldError>
        </ListRow>
      )}
    </Panel>
  );
}
