import type { ImportRecord } from '@yawstring/contract/imports';
import { counted, recentMoment } from '@yawstring/format';
import { Fragment, useState } from 'react';
import {
  Button,
  ButtonRow,
  ListRow,
  Loading,
  Notice,
  Panel,
  Remark,
  Section,
  Text,
} from '../../components/index.ts';
import type { Fetched } from '../../state/fetched.ts';
import { useClub } from '../../state/records.ts';
import { isWhollyUndone, outcomeText } from './importWords.ts';

interface Props extends Fetched<{ imports: ImportRecord[] }> {
  onUndo: (record: ImportRecord) => unknown;
}

export function PastImports({ answer, failure, reload, onUndo }: Props) {
  const { zone, today } = useClub();
  // The file is no longer kept, so an undo cannot itself be undone with a tap.
  const [doubtedId, setDoubtedId] = useState<string>();
  return (
    <>
      {!!failure && (
        <Notice
          ink="caution"
          title="Couldn't load past imports"
          text="Importing needs a connection."
          action={{ label: 'Retry', onPress: reload }}
        />
      )}
      {!answer && !failure && <Loading />}
      {answer && (
        <Panel title="Past imports">
          {answer.imports.length === 0 && <Remark>Nothing has been imported yet.</Remark>}
          {answer.imports.map((record) => (
            <Fragment key={record.id}>
              <ListRow
                label={recentMoment(record.saved_at, zone, today)}
                title={record.name}
                detail={outcomeText(record)}
                detailInk={record.progress < 1 ? 'caution' : undefined}
                highlighted={record.id === doubtedId}
                actions={
                  record.flights > 0 && !isWhollyUndone(record) && record.id !== doubtedId ? (
                    <Button
                      label="Undo"
                      spoken={`Undo ${record.name}`}
                      onPress={() => setDoubtedId(record.id)}
                    />
                  ) : undefined
                }
              />
              {record.id === doubtedId && (
                <Section>
                  <Text as="secondary">
                    Flights that were graded or changed since the import stay.
                  </Text>
                  <ButtonRow>
                    <Button label="Keep" onPress={() => setDoubtedId(undefined)} />
                    <Button
                      look="danger"
                      label={`Remove ${counted(record.flights, 'flight')}`}
                      onPress={() => onUndo(record)}
                    />
                  </ButtonRow>
                </Section>
              )}
            </Fragment>
          ))}
        </Panel>
      )}
    </>
  );
}
