import type { ImportQuestion, ImportRecord } from '@yawstring/contract/imports';
import { counted } from '@yawstring/format';
import type { FlightListImport } from '../../../application/files/flightListImport.ts';
import { Columns, Figures, Fold, Loading, Notice, Panel } from '../../components/index.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useAttempt } from '../../state/attempts.ts';
import { OverlapNotice, SampleFlights, SkippedRows } from './ImportFindings.tsx';
import { ImportProgress } from './ImportProgress.tsx';
import { ImportQuestions } from './ImportQuestions.tsx';
import { usePreview } from './usePreview.ts';

interface Props {
  list: FlightListImport;
  onSaved: (record: ImportRecord) => void;
  onLeave: () => void;
}

/** The preview of an uploaded list. Nothing is saved before its main action. */
export function ImportReview({ list, onSaved, onLeave }: Props) {
  const {
    preview,
    questions,
    answers,
    askedKeys,
    isLoading,
    errorMessage,
    isRetryable,
    onAnswer,
    retry,
  } = usePreview(list);
  const saving = useAttempt();
  const frame = { title: 'Import flights', context: list.name, onBack: onLeave };
  const leaveAction = { label: 'Choose another file', onPress: onLeave };
  const errorNotice = !!errorMessage && (
    <Notice
      ink="alert"
      title="Couldn't read the list"
      text={errorMessage}
      action={isRetryable ? { label: 'Retry', onPress: retry } : undefined}
    />
  );

  if (saving.busy)
    return (
      <Screen {...frame}>
        <ImportProgress list={list} state="saving" />
      </Screen>
    );
  if (!preview)
    return (
      <Screen {...frame} action={!!errorMessage && leaveAction}>
        {errorNotice || <Loading text="Reading the list…" />}
      </Screen>
    );

  const openCount = questions.filter(({ answer }) => answer === null).length;
  const skippedCount = preview.skipped.reduce((sum, { lines }) => sum + lines.length, 0);
  const hasRows = preview.new_flights + preview.already_logged + skippedCount > 0;
  const askedQuestions = questions.filter(({ key }) => askedKeys.has(key));
  const getDefaultedQuestions = (...kinds: ImportQuestion['kind'][]) =>
    questions.filter(({ key, kind }) => kinds.includes(kind) && !askedKeys.has(key));
  const renderQuestions = (subset: ImportQuestion[]) => (
    <ImportQuestions
      questions={subset}
      onAnswer={(key, answer) => {
        saving.clear();
        onAnswer(key, answer);
      }}
    />
  );
  const renderPanel = (title: string, subset: ImportQuestion[]) =>
    subset.length > 0 && (
      <Panel title={title} note={subset.length}>
        {renderQuestions(subset)}
      </Panel>
    );

  const saveImport = async () => {
    if (openCount > 0) throw new Error(`Answer ${counted(openCount, 'more question')} first.`);
    if (!isLoading) onSaved(await list.save(answers));
  };
  const importAction = {
    label:
      openCount > 0 || isLoading ? 'Import' : `Import ${counted(preview.new_flights, 'flight')}`,
    busy: isLoading,
    onPress: () => saving.run(saveImport),
  };
  const hasNoNewFlights = openCount === 0 && !isLoading && preview.new_flights === 0;

  return (
    <Screen
      {...frame}
      wide
      action={!errorMessage && (hasNoNewFlights ? leaveAction : importAction)}
      failure={saving.failureBeyond()}
    >
      {errorNotice}
      {hasNoNewFlights && <Notice ink="info" title="Nothing new in this list" />}
      <Columns
        left={
          <>
            {hasRows && (
              <Panel title="Preview" note={openCount > 0 ? 'Before your answers' : 'Not saved yet'}>
                <Figures
                  figures={[
                    { label: 'New', value: preview.new_flights },
                    { label: 'Logged', value: preview.already_logged },
                    { label: 'Skipped', value: skippedCount },
                  ]}
                />
              </Panel>
            )}
            {askedQuestions.length > 0 && (
              <Panel
                title="Questions"
                note={openCount > 0 ? `${openCount} open` : 'Answered'}
                noteInk={openCount > 0 ? 'caution' : 'go'}
              >
                {renderQuestions(askedQuestions)}
              </Panel>
            )}
            <OverlapNotice lines={preview.overlapping_lines} />
            {!!preview.layout && (
              <Panel title="Read as" note={preview.layout}>
                {renderQuestions(getDefaultedQuestions('zone', 'launch', 'seating'))}
                <Fold title="Columns">{renderQuestions(getDefaultedQuestions('column'))}</Fold>
              </Panel>
            )}
            <SampleFlights sample={preview.sample} />
          </>
        }
        right={
          <>
            {renderPanel('Names not among the members', getDefaultedQuestions('person'))}
            {renderPanel('Aircraft not in the fleet', getDefaultedQuestions('aircraft'))}
            <SkippedRows skipped={preview.skipped} />
          </>
        }
      />
    </Screen>
  );
}
