import type { ImportRecord } from '@yawstring/contract/imports';
import { LONGEST_LIST } from '@yawstring/domain/flightLists/limits';
import { useState } from 'react';
import { FlightListImport } from '../../../application/files/flightListImport.ts';
import { ListRow, Panel } from '../../components/index.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useApp, useSpace } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';
import { useFetched } from '../../state/fetched.ts';
import { say } from '../../state/messages.ts';
import { useClub } from '../../state/records.ts';
import { ImportProgress } from './ImportProgress.tsx';
import { ImportReview } from './ImportReview.tsx';
import { outcomeText } from './importWords.ts';
import { PastImports } from './PastImports.tsx';

export function ImportScreen() {
  const space = useSpace();
  const { club } = useClub();
  const { documents } = useApp().services;
  const pastImports = useFetched<{ imports: ImportRecord[] }>('/imports');
  const [reviewed, setReviewed] = useState<FlightListImport>();
  const [undoing, setUndoing] = useState<FlightListImport>();
  const uploading = useAttempt();

  const chooseFile = async () => {
    const picked = await documents.pick();
    if (!picked) return;
    say(undefined);
    setReviewed(await FlightListImport.upload(space, picked));
  };
  const undoImport = async ({ id, name }: ImportRecord) => {
    const list = new FlightListImport(space, id, name);
    setUndoing(list);
    await list.undo().then(
      (record) => say({ text: outcomeText(record) }),
      (error: Error) => say({ text: error.message, failed: true }),
    );
    setUndoing(undefined);
    pastImports.reload();
  };

  if (reviewed) {
    const closeReview = () => {
      // A long import may end after the head has gone on to the next file.
      setReviewed((current) => (current === reviewed ? undefined : current));
      pastImports.reload();
    };
    const onSaved = (record: ImportRecord) => {
      closeReview();
      say({ text: outcomeText(record), undo: () => undoImport(record) });
    };
    return <ImportReview list={reviewed} onLeave={closeReview} onSaved={onSaved} />;
  }
  return (
    <Screen
      title="Import flights"
      context={club.name}
      failure={uploading.failureBeyond()}
      action={{
        label: 'Choose a file',
        icon: 'upload',
        busy: uploading.busy,
        onPress: () => uploading.run(chooseFile),
      }}
    >
      <Panel title="Flight list" note="CSV">
        <ListRow
          icon="file-text"
          title="From your launch list or a spreadsheet"
          detail="Vereinsflieger, Startkladde, Gliding App, Yawstring, or any sheet with one flight on each row."
        />
        <ListRow
          icon="eye"
          title="You see a preview first"
          detail="Flights that are already logged are not doubled, and keep their grades."
        />
        <ListRow
          icon="layers"
          title={`Up to ${LONGEST_LIST.toLocaleString('en')} rows at a time`}
          detail="Bring in a longer list one year after another."
        />
      </Panel>
      {undoing ? (
        <ImportProgress list={undoing} state="undone" />
      ) : (
        <PastImports {...pastImports} onUndo={undoImport} />
      )}
    </Screen>
  );
}
