import type { ImportQuestion, ImportRecord } from '@yawstring/contract/imports';
import { counted } from '@yawstring/format';
import type { FlightListImport } from '../../../application/files/flightListImport.ts';
import { Columns, Figures, Fold, Loading, Notice, Panel } from '../../components/index.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useAttempt } from '../../state/attempts.ts';
import { SampleFlights, SkippedRows } from './ImportFindings.tsx';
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
  const { preview, questions, answers, raised, isReading, failure, onAnswer, retry } =
    usePreview(list);
  const saving = useAttempt();
  const frame = { title: 'Import flights', context: list.name, onBack: onLeave };
  const leave = { label: 'Choose another file', onPress: onLeave };
  const whyUnread = !!failure && (
    <Notice
      ink="alert"
      title="Couldn't read the list"
      text={failure}
      action={{ label: 'Retry', onPress: retry }}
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
      <Screen {...frame} action={!!failure && leave}>
        {whyUnread || <Loading text="Reading the list…" />}
      </Screen>
    );

  const open = questions.filter(({ answer }) => answer === null).length;
  const skipped = preview.skipped.reduce((sum, { lines }) => sum + lines.length, 0);
  const hasRows = preview.new_flights + preview.already_logged + skipped > 0;
  const asked = questions.filter(({ key }) => raised.has(key));
  const settled = (...kinds: ImportQuestion['kind'][]) =>
    questions.filter(({ key, kind }) => kinds.includes(kind) && !raised.has(key));
  const fields = (shown: ImportQuestion[]) => (
    <ImportQuestions
      questions={shown}
      onAnswer={(key, answer) => {
        saving.clear();
        onAnswer(key, answer);
      }}
    />
  );
  const panelOf = (title: string, shown: ImportQuestion[]) =>
    shown.length > 0 && (
      <Panel title={title} note={shown.length}>
        {fields(shown)}
      </Panel>
    );

  const save = async () => {
    if (open > 0) throw new Error(`Answer ${counted(open, 'more question')} first.`);
    if (!isReading) onSaved(await list.save(answers));
  };
  const importing = {
    label: open > 0 || isReading ? 'Import' : `Import ${counted(preview.new_flights, 'flight')}`,
    busy: isReading,
    onPress: () => saving.run(save),
  };
  const bringsNothing = open === 0 && !isReading && preview.new_flights === 0;

  return (
    <Screen
      {...frame}
      wide
      action={!failure && (bringsNothing ? leave : importing)}
      failure={saving.failureBeyond()}
    >
      {whyUnread}
      {bringsNothing && <Notice ink="info" title="Nothing new in this list" />}
      <Columns
        left={
          <>
            {hasRows && (
              <Panel title="Preview" note="Not saved yet">
                <Figures
                  figures={[
                    { label: 'New', value: preview.new_flights },
                    { label: 'Logged', value: preview.already_logged },
                    { label: 'Skipped', value: skipped },
                  ]}
                />
              </Panel>
            )}
            {asked.length > 0 && (
              <Panel
                title="Questions"
                note={open > 0 ? `${open} open` : 'Answered'}
                noteInk={open > 0 ? 'caution' : 'go'}
              >
                {fields(asked)}
              </Panel>
            )}
            {!!preview.layout && (
              <Panel title="Read as" note={preview.layout}>
                {fields(settled('zone', 'launch', 'seating'))}
                <Fold title="Columns">{fields(settled('column'))}</Fold>
              </Panel>
            )}
            <SampleFlights sample={preview.sample} />
          </>
        }
        right={
          <>
            {panelOf('Names not among the members', settled('person'))}
            {panelOf('Aircraft not in the fleet', settled('aircraft'))}
            <SkippedRows skipped={preview.skipped} />
          </>
        }
      />
    </Screen>
  );
}
