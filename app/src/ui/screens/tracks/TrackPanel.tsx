import type { Flight } from '@yawstring/contract';
import { hasLanded, mayReadRecord } from '@yawstring/domain';
import { mayAttachTrack, millisInCommon } from '@yawstring/domain/tracks/track';
import { buildIgcHeader, writeIgc } from '@yawstring/domain/tracks/writeIgc';
import { getClubDate, getClubTime } from '@yawstring/format';
import { useState } from 'react';
import { useStore } from 'zustand';
import { pickIgcFlights } from '../../../application/tracks/igcFiles.ts';
import { isTrackOf, loadTrack, queueTrack } from '../../../application/tracks/trackFiles.ts';
import {
  Button,
  ButtonRow,
  FieldError,
  onDemand,
  Panel,
  Section,
  Text,
} from '../../components/index.ts';
import { useApp, useSpace } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';
import { useDay } from '../../state/days.ts';
import { say } from '../../state/messages.ts';
import { useClub } from '../../state/records.ts';
import { tracedTimesText, TRACK_NOT_KEPT } from './trackWords.ts';

const TrackMap = onDemand(async () => (await import('./map/TrackMap.tsx')).TrackMap);

export function TrackPanel({ flight }: { flight: Flight }) {
  const { documents } = useApp().services;
  const space = useSpace();
  const club = useClub();
  const date = getClubDate(flight.takeoff_at, club.zone);
  const day = useDay(date);
  const attempt = useAttempt();
  const [showsMap, setShowsMap] = useState(false);
  const isQueued = useStore(space.uploads.entries.store, (uploads) =>
    [...uploads.values()].some(isTrackOf(flight.id)),
  );
  // A sent track leaves the outbox a moment before the flight learns of it.
  const [wasQueued, setWasQueued] = useState(false);
  if (isQueued && !wasQueued) setWasQueued(true);

  const hasTrack = wasQueued || flight.track_path !== null;
  const mayAttach =
    hasLanded(flight) &&
    mayAttachTrack(club.me, flight, day?.id === flight.day_id ? day : undefined);
  if (!mayReadRecord(club.me, flight.pilot_id) || !(hasTrack || mayAttach)) return null;

  async function attach() {
    const [best] = (await pickIgcFlights(documents)).sort(
      (a, b) => millisInCommon(flight, b) - millisInCommon(flight, a),
    );
    if (!best) return;
    if (millisInCommon(flight, best) <= 0)
      throw new Error(`This file is of another flight: ${tracedTimesText(club, best)}.`);
    await queueTrack(space, flight, best.points).catch((cause: unknown) => {
      throw new Error(TRACK_NOT_KEPT, { cause });
    });
    setShowsMap(false);
    say({ text: `Track attached: ${tracedTimesText(club, best)}` });
  }

  async function exportIgc() {
    const text = writeIgc(await loadTrack(space, flight.id), buildIgcHeader(flight, club.rows));
    const name = `flight-${date}-${getClubTime(flight.takeoff_at, club.zone).replace(':', '')}.igc`;
    await documents.offer(name, 'application/vnd.fai.igc', new TextEncoder().encode(text));
  }

  return (
    <Panel title="Track" note={isQueued ? 'Not sent yet' : undefined} noteInk="caution">
      {showsMap && <TrackMap flight={flight} />}
      <Section>
        {!hasTrack && (
          <Text as="secondary">This flight has no track. The glider's logger may have one.</Text>
        )}
        {hasTrack && !showsMap && (
          <Button look="filled" icon="map" label="Show map" onPress={() => setShowsMap(true)} />
        )}
        <ButtonRow>
          {hasTrack && (
            <Button icon="download" label="Export IGC" onPress={() => attempt.run(exportIgc)} />
          )}
          {mayAttach && (
            <Button
              icon="file-text"
              label={hasTrack ? 'Replace track' : 'Attach IGC file'}
              onPress={() => attempt.run(attach)}
            />
          )}
        </ButtonRow>
        <FieldError>{attempt.failureBeyond()}</FieldError>
      </Section>
    </Panel>
  );
}
