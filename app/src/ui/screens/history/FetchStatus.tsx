import { recentMoment } from '@yawstring/format';
import { Loading, Notice } from '../../components/index.ts';
import type { Fetched } from '../../state/fetched.ts';
import { useClub } from '../../state/records.ts';

/** Says that an answer is loading, old or missing. A fresh one needs no word. */
export function FetchStatus({ answer, fetchedAt, failure, reload }: Fetched<unknown>) {
  const { zone, today } = useClub();
  if (!failure) return answer ? null : <Loading />;
  return (
    <Notice
      ink="caution"
      title={
        fetchedAt ? `As of ${recentMoment(fetchedAt, zone, today)}` : "Couldn't load this list"
      }
      text={failure}
      action={{ label: 'Retry', onPress: reload }}
    />
  );
}
