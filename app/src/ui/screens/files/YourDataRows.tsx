import { ListRow } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { DownloadRow } from './DownloadRow.tsx';
import { useDownload } from './useDownload.ts';

export function OwnDataRow() {
  const data = useDownload('/me/data.zip', 'Yawstring data');
  return (
    <DownloadRow
      title="Download your data"
      detail="Your flights, grades, comments and tracks"
      {...data}
    />
  );
}

export function YourDataRows() {
  const routes = useRoutes();
  return (
    <>
      <OwnDataRow />
      <ListRow
        icon="trash-2"
        title="Delete account"
        onPress={() => routes.navigate('DeleteAccount')}
      />
    </>
  );
}
