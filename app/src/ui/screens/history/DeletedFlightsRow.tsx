import { ListRow } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';

export function DeletedFlightsRow() {
  const routes = useRoutes();
  return (
    <ListRow
      icon="trash-2"
      title="Deleted flights"
      detail="Restore one, with its grades"
      onPress={() => routes.navigate('DeletedFlights')}
    />
  );
}
