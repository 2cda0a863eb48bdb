import { useRoute } from '@react-navigation/native';
import { instructs } from '@yawstring/domain';
import { counted } from '@yawstring/format';
import { useEffect } from 'react';
import {
  AVAILABILITY,
  learnAvailability,
  transcriptOf,
} from '../../../application/dictation/recordings.ts';
import { ignoreFailure } from '../../../application/storedJson.ts';
import { Icon, ListRow } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useSpace } from '../../state/app.ts';
import { useClub } from '../../state/records.ts';
import { useRecordings } from './useRecordings.ts';

/** They show transcripts themselves, and a bar would move the grade buttons under a thumb. */
const WITHOUT_BAR = ['Grades', 'Recordings'];

/** Under the header while a transcript waits for its author. */
export function TranscriptBar() {
  const space = useSpace();
  const routes = useRoutes();
  const { name } = useRoute();
  const mayDictate = instructs(useClub().me);
  const count = useRecordings().filter(transcriptOf).length;

  // Asked on the first screen, so that the answer is at hand at an airfield with no signal.
  useEffect(() => {
    if (mayDictate && space.memos.get(AVAILABILITY) === undefined)
      void ignoreFailure(learnAvailability(space));
  }, [space, mayDictate]);

  if (count === 0 || WITHOUT_BAR.includes(name)) return null;
  return (
    <ListRow
      highlighted
      leading={<Icon name="mic" ink="info" />}
      title={`${counted(count, 'dictation')} to review`}
      onPress={() => routes.navigate('Recordings')}
    />
  );
}
