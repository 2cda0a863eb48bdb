import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useClub, useSummaries } from '../../state/records.ts';
import { useStartFlight } from '../flights/newFlightDraft.ts';
import { levelText } from '../progress/LevelPanel.tsx';
import { BriefingCard } from './BriefingCard.tsx';
import { listedStudent } from './studentList.ts';

export function BriefingScreen({ route }: ScreenProps<'Briefing'>) {
  const { studentId } = route.params;
  const club = useClub();
  const startFlight = useStartFlight();
  const summary = useSummaries()(studentId);
  const member = club.rows.find('members', studentId);
  if (!member || member.deleted) return <AbsentScreen title="Briefing card" />;
  return (
    <Screen
      title={member.display_name}
      context={levelText(club, summary.grades)}
      action={
        member.active && {
          label: 'Start flight',
          icon: 'arrow-up-right',
          onPress: () => startFlight(studentId),
        }
      }
    >
      <BriefingCard student={listedStudent(club, member, summary)} />
    </Screen>
  );
}
