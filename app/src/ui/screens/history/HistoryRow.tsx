import type { Table } from '@yawstring/contract';
import { ListRow } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';

export function HistoryRow({ table, id }: { table: Table; id: string }) {
  const routes = useRoutes();
  return (
    <ListRow
      icon="clock"
      title="History"
      detail="Who changed what, and when"
      onPress={() => routes.navigate('History', { table, rowId: id })}
    />
  );
}
