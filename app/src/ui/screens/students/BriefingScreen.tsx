import { ignoreFailure } from '../../../application/storedJson.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { useClub, useSummaries } from '../../state/records.ts';
import { moveReassignedDraft } from '../flights/newFlightDraft.ts';
import { levelText } from '../progress/LevelPanel.tsx';
import { useRecorder } from '../tracks/useRecorder.ts';
import { BriefingCard } from './BriefingCard.tsx';
import { listedStudent } from './studentList.ts';

export function BriefingScreen({ route, navigation }: ScreenProps<'Briefing'>) {
  const { studentId } = route.params;
  const club = useClub();
  const space = useSpace();
  const recorder = useRecorder();
  const summary = useSummaries()(studentId);
  const member = club.rows.find('members', studentId);
  if (!member || member.deleted) return <AbsentScreen title="Briefing card" />;

  async function startFlight() {
    await ignoreFailure(moveReassignedDraft(space, recorder, studentId));
    navigation.navigate('NewFlight', { pilotId: studentId });
  }
  return (
    <Screen
      title={member.display_name}
      context={levelText(club, summary.grades)}
      action={
        member.active && {
          label: 'Start flight',
          icon: 'arrow-up-right',
          onPress: startFlight,
        }
      }
    >
      <BriefingCard student={listedStudent(club, member, summary)} />
    </Screen>
  );
}
