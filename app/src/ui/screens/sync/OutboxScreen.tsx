import type { Problem } from '@yawstring/domain';
import { recentMoment } from '@yawstring/format';
import type { ReactNode } from 'react';
import type { SaveResult } from '../../../application/records/save.ts';
import type { OutboxItem } from '../../../application/sync/outbox.ts';
import { isRowDeleted } from '../../../application/sync/pushProblems.ts';
import {
  intendedRow,
  isEditConflict,
  restoreFlightOf,
  restoreRow,
  sendAgain,
} from '../../../application/sync/repair.ts';
import type { Upload } from '../../../application/sync/uploads.ts';
import {
  Button,
  ButtonRow,
  EmptyState,
  ListRow,
  Notice,
  Panel,
  Remark,
  Section,
  Text,
  type Action,
} from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { say } from '../../state/messages.ts';
import { useClub } from '../../state/records.ts';
import { PlayButton } from '../dictation/PlayButton.tsx';
import { describeRecord } from './describeRecord.ts';
import { useUnsent } from './useUnsent.ts';
import { useUpdate } from './useUpdate.ts';

const MOST_LISTED = 100;

function ParkedRow({
  title,
  detail,
  problem,
  repair,
  actions,
  onDiscard,
}: {
  title: string;
  detail: string;
  problem?: Problem;
  repair: Action | undefined;
  actions?: ReactNode;
  onDiscard: () => unknown;
}) {
  return (
    <Section>
      <Text as="strong">{title}</Text>
      {!!detail && (
        <Text as="secondary" selectable>
          {detail}
        </Text>
      )}
      <Text as="option" ink="alert">
        {problem?.message}
      </Text>
      <ButtonRow>
        {actions}
        {repair && <Button {...repair} />}
        <Button
          look="danger"
          label={isRowDeleted(problem) ? 'Leave deleted' : 'Discard'}
          onPress={onDiscard}
        />
      </ButtonRow>
    </Section>
  );
}

const createResultHandler = (successText: string) => (result: SaveResult) =>
  say(
    result.saved
      ? { text: successText }
      : { text: result.problems[0]?.message ?? '', failed: true },
  );

export function OutboxScreen({ navigation }: ScreenProps<'Outbox'>) {
  const space = useSpace();
  const club = useClub();
  const { outcome, waiting, parked, files, waitingCount, parkedCount } = useUnsent();
  const update = useUpdate();

  const describe = (item: OutboxItem) => {
    const { title, detail } = describeRecord(club, intendedRow(item, space.clubId));
    return { title: item.op === 'delete' ? `Delete: ${title}` : title, detail };
  };
  const describeFile = (file: Upload) => ({
    title: `${file.kind === 'track' ? 'GPS track' : 'Recording'} · ${club.nameOf(file.pilot_id)}`,
    detail: `From ${recentMoment(file.created_at, club.zone, club.today)}`,
    actions: file.kind === 'dictation' && <PlayButton recording={file} />,
  });
  const getRepairAction = (item: OutboxItem): Action | undefined => {
    if (item.problem?.code === 'flight_deleted')
      return {
        label: 'Restore flight',
        onPress: () => restoreFlightOf(space, item).then(createResultHandler('Flight restored')),
      };
    if (item.problem?.code === 'row_deleted')
      return {
        label: 'Restore it',
        onPress: () => restoreRow(space, item).then(createResultHandler('Restored')),
      };
    if (isRowDeleted(item.problem)) return undefined;
    if (item.table === 'flights' && !item.before)
      return {
        label: 'Correct it',
        onPress: () => navigation.navigate('NewFlight', { repairs: item.id }),
      };
    return {
      label: isEditConflict(item.problem) ? 'Use mine' : 'Try again',
      onPress: () => sendAgain(space, item).then(createResultHandler('Saved again')),
    };
  };
  const discard = async (item: OutboxItem) => {
    await space.outbox.remove([item.id]);
    say({
      text: isRowDeleted(item.problem) ? 'Left deleted' : 'Discarded',
      undo: () => space.outbox.add([item]),
    });
  };

  return (
    <Screen
      title="Sync"
      context={club.club.name}
      action={
        (waitingCount > 0 || outcome !== 'synced') && {
          label: 'Sync now',
          icon: 'refresh-cw',
          onPress: space.sync.now,
        }
      }
    >
      {update && (
        <Notice
          ink="info"
          title="A new version is ready"
          text="Everything you have entered is kept."
          action={{ label: 'Reload', onPress: update }}
        />
      )}
      {outcome === 'unreachable' && (
        <Notice
          ink="caution"
          title="No connection"
          text="Carry on as usual. What you save stays on this device and is sent by itself."
        />
      )}
      {outcome === 'storage_failed' && (
        <Notice
          ink="alert"
          title="This device's storage is full"
          text="Free some space to get the club's latest records."
        />
      )}
      {parkedCount > 0 && (
        <Panel title="Not saved for the club" note={parkedCount}>
          {parked.slice(0, MOST_LISTED).map((item) => (
            <ParkedRow
              key={item.id}
              {...describe(item)}
              problem={item.problem}
              repair={getRepairAction(item)}
              onDiscard={() => discard(item)}
            />
          ))}
          {files
            .filter((file) => file.problem)
            .map((file) => (
              <ParkedRow
                key={file.id}
                {...describeFile(file)}
                problem={file.problem}
                repair={{
                  label: 'Try again',
                  onPress: () => space.uploads.retry(file.id).then(space.sync.now),
                }}
                onDiscard={() => space.uploads.discard(file.id)}
              />
            ))}
        </Panel>
      )}
      {waitingCount > 0 && (
        <Panel title="Waiting to be sent" note={waitingCount}>
          {waiting.slice(0, MOST_LISTED).map((item) => (
            <ListRow key={item.id} {...describe(item)} />
          ))}
          {waiting.length > MOST_LISTED && (
            <Remark>And {waiting.length - MOST_LISTED} more.</Remark>
          )}
          {files
            .filter((file) => !file.problem)
            .map((file) => (
              <ListRow key={file.id} {...describeFile(file)} />
            ))}
        </Panel>
      )}
      {waitingCount + parkedCount === 0 && (
        <EmptyState
          icon="check-circle"
          title="Nothing is waiting"
          text="Everything you saved has reached the club."
        />
      )}
    </Screen>
  );
}
