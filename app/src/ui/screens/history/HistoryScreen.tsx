import type { Table } from '@yawstring/contract';
import type { HistoryEvent, RecordHistory } from '@yawstring/contract/history';
import { EmptyState, LongList, Panel, Section, Stack, Text } from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useFetched } from '../../state/fetched.ts';
import { useClub } from '../../state/records.ts';
import { describeRecord } from '../sync/describeRecord.ts';
import { FetchStatus } from './FetchStatus.tsx';
import { changesBetween, eventTitle, senderText } from './historyWords.ts';

function EventSection({ event, table }: { event: HistoryEvent; table: Table }) {
  const club = useClub();
  const { kind, before, after } = event;
  const { title, detail } = describeRecord(club, after);
  return (
    <Section>
      <Stack gap="none">
        <Text as="strong" ink={kind === 'lost' || kind === 'added_after_close' ? 'caution' : 'ink'}>
          {eventTitle(event, table)}
        </Text>
        <Text as="secondary">{senderText(club, event)}</Text>
      </Stack>
      {!before ? (
        <Text selectable>{`${title}\n${detail}`.trim()}</Text>
      ) : (
        changesBetween(club, before, after).map(({ label, from, to }) => (
          <Stack key={label} gap="none">
            <Text as="label">{label}</Text>
            <Text selectable>{to || 'Emptied'}</Text>
            {!!from && (
              <Text as="secondary" selectable>
                {kind === 'lost' ? 'Stayed' : 'Was'}: {from}
              </Text>
            )}
          </Stack>
        ))
      )}
    </Section>
  );
}

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { table, rowId } = route.params;
  const club = useClub();
  const fetched = useFetched<RecordHistory>(
    `/history/${[table, rowId].map(encodeURIComponent).join('/')}`,
  );
  const { events = [], shortened } = fetched.answer ?? {};
  const record = (events.find(({ kind }) => kind === 'changed') ?? events.at(-1))?.after;
  return (
    <Screen title="History" context={record && describeRecord(club, record).title} fixed>
      <LongList
        items={[...events.entries()]}
        keyOf={([index]) => String(events.length - index)}
        draw={([index, event]) => (
          <Panel
            title={index === 0 ? 'Latest first' : undefined}
            note="Club time"
            joinsAbove={index > 0}
            joinsBelow={index < events.length - 1}
          >
            <EventSection event={event} table={table} />
          </Panel>
        )}
        above={(!fetched.answer || fetched.failure) && <FetchStatus {...fetched} />}
        below={
          record ? (
            <Text as="secondary">
              Each time is when the change reached the club.
              {shortened && ' The oldest changes are not listed.'}
            </Text>
          ) : (
            fetched.answer && (
              <EmptyState
                icon="clock"
                title="No history yet"
                text="It begins when this record reaches the club."
                action={{ label: 'Look again', onPress: fetched.reload }}
              />
            )
          )
        }
      />
    </Screen>
  );
}
