import { EmptyState } from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { ReviewCard } from './ReviewCard.tsx';
import { useRecordings } from './useRecordings.ts';

export function RecordingsScreen({ navigation }: ScreenProps<'Recordings'>) {
  const recordings = useRecordings();
  const leaveAfterLast = () => recordings.length === 1 && navigation.goBack();
  return (
    <Screen title="Dictations" context="Private until you save">
      {recordings.map((recording) => (
        <ReviewCard key={recording.id} recording={recording} onSaved={leaveAfterLast} />
      ))}
      {recordings.length === 0 && (
        <EmptyState
          icon="mic"
          title="Nothing to review"
          text="When a dictation's text arrives after you have saved the grades, it waits for you here."
        />
      )}
    </Screen>
  );
}
