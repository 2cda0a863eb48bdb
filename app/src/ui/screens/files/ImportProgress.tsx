import type { ImportRecord } from '@yawstring/contract/imports';
import { useEffect, useState } from 'react';
import type { FlightListImport } from '../../../application/files/flightListImport.ts';
import { Meter, Panel, Section, Text } from '../../components/index.ts';

const POLL_MS = 500;

/** Follows an import, or its undo, while the server works. */
export function ImportProgress({
  list,
  state,
}: {
  list: FlightListImport;
  state: ImportRecord['state'];
}) {
  const [share, setShare] = useState(0);
  useEffect(() => {
    let wanted = true;
    const poll = async () => {
      const record = await list.record().catch(() => undefined);
      if (!wanted) return;
      if (record?.state === state) setShare(record.progress);
      timer = setTimeout(poll, POLL_MS);
    };
    let timer = setTimeout(poll, POLL_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [list, state]);

  const title = state === 'undone' ? 'Undoing' : 'Importing';
  return (
    <Panel title={title} note={`${Math.round(share * 100)} %`}>
      <Section>
        <Meter share={share} label={title} />
        <Text as="secondary">It goes on if you leave this screen.</Text>
      </Section>
    </Panel>
  );
}
