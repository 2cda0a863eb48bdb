import { ListRow } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useClub } from '../../state/records.ts';
import { DownloadRow } from './DownloadRow.tsx';
import { useDownload } from './useDownload.ts';

export function ClubFilesRows() {
  const routes = useRoutes();
  const { club, today } = useClub();
  const archive = useDownload(`/clubs/${club.id}/archive.zip`, club.name, today);
  return (
    <>
      <ListRow
        icon="upload"
        title="Import flights"
        detail="Bring in a flight list, or undo an import"
        onPress={() => routes.navigate('Import')}
      />
      <DownloadRow
        title="Download the club archive"
        detail="Every record and track, as CSV, JSON and IGC"
        {...archive}
      />
    </>
  );
}
