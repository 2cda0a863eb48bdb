import { FieldError, ListRow } from '../../components/index.ts';
import type { Download } from './useDownload.ts';

interface Props extends Download {
  title: string;
  detail: string;
}

export function DownloadRow({ title, detail, busy, failure, onPress }: Props) {
  return (
    <ListRow
      icon="download"
      title={title}
      detail={busy ? 'Packing the file…' : detail}
      mark={null}
      onPress={onPress}
    >
      <FieldError>{failure}</FieldError>
    </ListRow>
  );
}
