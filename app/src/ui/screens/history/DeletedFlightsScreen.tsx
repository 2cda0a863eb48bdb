import type { DeletedFlightsPage, Deletion } from '@yawstring/contract/history';
import { pilotShelf } from '../../../application/records/shelves.ts';
import { editing } from '../../../application/records/writes.ts';
import { Button, EmptyState, ListRow, Panel, Text } from '../../components/index.ts';
import { useRoutes, type ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { useFetched } from '../../state/fetched.ts';
import { useClub, useShelves } from '../../state/records.ts';
import { saveAtOnce } from '../../state/saving.ts';
import { describeRecord } from '../sync/describeRecord.ts';
import { FetchStatus } from './FetchStatus.tsx';
import { senderText } from './historyWords.ts';

function DeletionRow({ deletion }: { deletion: Deletion }) {
  const space = useSpace();
  const club = useClub();
  const routes = useRoutes();
  const { id, pilot_id } = deletion.flight;
  // The device's own copy shows a restore at once, offline too.
  const own = useShelves(pilotShelf(pilot_id, 'flights'))?.find((each) => each.id === id);
  const flight = own && own.updated_at >= deletion.flight.updated_at ? own : deletion.flight;
  const words = { title: club.nameOf(pilot_id), detail: describeRecord(club, flight).detail };
  const restore = () =>
    saveAtOnce(space, [editing('flights', flight, { deleted: false })], {
      text: 'Flight restored',
      undoable: true,
    });

  return flight.deleted ? (
    <ListRow
      {...words}
      actions={
        <Button label="Restore" spoken={`Restore ${words.title}'s flight`} onPress={restore} />
      }
    >
      <Text as="secondary">Deleted: {senderText(club, deletion)}</Text>
    </ListRow>
  ) : (
    <ListRow
      {...words}
      onPress={() => routes.navigate('Flight', { pilotId: pilot_id, flightId: id })}
    >
      <Text as="option" ink="go">
        Restored
      </Text>
    </ListRow>
  );
}

export function DeletedFlightsScreen({ route, navigation }: ScreenProps<'DeletedFlights'>) {
  const { club } = useClub();
  const fetched = useFetched<DeletedFlightsPage>(
    `/deleted-flights?${new URLSearchParams({ cursor: route.params?.cursor ?? '' })}`,
  );
  const { deletions, cursor, more } = fetched.answer ?? {};
  return (
    <Screen title="Deleted flights" context={club.name}>
      <FetchStatus {...fetched} />
      {deletions?.length === 0 && (
        <EmptyState
          icon="trash-2"
          title="No flight is deleted"
          text="A deleted flight stays here, and comes back with its grades when you restore it."
        />
      )}
      {!!deletions?.length && (
        <Panel title="Latest first" note="Club time">
          {deletions.map((deletion) => (
            <DeletionRow key={deletion.flight.id} deletion={deletion} />
          ))}
          {more && (
            <ListRow
              title="Earlier deletions"
              onPress={() => navigation.push('DeletedFlights', { cursor })}
            />
          )}
        </Panel>
      )}
    </Screen>
  );
}
