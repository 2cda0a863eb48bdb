import { download, type FilePath } from '../../../application/files/downloads.ts';
import { useApp } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';
import { useClub } from '../../state/records.ts';

export interface Download {
  onPress(): Promise<void>;
  busy: boolean;
  failure: string | undefined;
}

export function useDownload(path: FilePath, ...nameParts: string[]): Download {
  const { account, services } = useApp();
  const attempt = useAttempt();
  return {
    onPress: () => attempt.run(() => download(account, services.documents, path, nameParts)),
    busy: attempt.busy,
    failure: attempt.busy ? undefined : attempt.failureBeyond(),
  };
}

export function useMemberDownload(memberId: string, file: FilePath, title: string): Download {
  const { club, nameOf, today } = useClub();
  return useDownload(
    `/clubs/${club.id}/members/${memberId}/${file}`,
    title,
    nameOf(memberId),
    today,
  );
}
