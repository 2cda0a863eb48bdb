import type { Member } from '@yawstring/contract';
import {
  currentGrades,
  earnedBadges,
  getTrainingTotals,
  logbookTotals,
  nextPhase,
  pathToLicence,
} from '@yawstring/domain';
import { useMemo } from 'react';
import { Columns, Loading } from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useClub, useWholeRecord, type PilotRecord } from '../../state/records.ts';
import { useRecordOwnerName } from '../club/useRecordOwnerName.ts';
import { TrainingRecordDownload } from '../files/TrainingRecordDownload.tsx';
import { BadgesPanel } from './BadgesPanel.tsx';
import { ExerciseRow } from './ExerciseRow.tsx';
import { LastFlyingDayPanel } from './LastFlyingDayPanel.tsx';
import { LatestComments } from './LatestComments.tsx';
import { LevelPanel } from './LevelPanel.tsx';
import { LicencePanel } from './LicencePanel.tsx';
import { PractiseNext } from './PractiseNext.tsx';
import { SyllabusTree } from './SyllabusTree.tsx';

const COMMENTS_SHOWN = 3;

function Progress({
  member,
  record: { timeline, comments },
}: {
  member: Member;
  record: PilotRecord;
}) {
  const { club, syllabus } = useClub();
  const grades = useMemo(() => currentGrades(timeline.grades), [timeline]);
  const badges = useMemo(
    () => earnedBadges(member, timeline, syllabus),
    [member, timeline, syllabus],
  );
  const totals = logbookTotals(member.id, timeline.flights, member.earlier_experience);
  const trainingTotals = getTrainingTotals(member, timeline.flights);
  return (
    <Columns
      left={
        <>
          <LevelPanel grades={grades} />
          <PractiseNext studentId={member.id} grades={grades} />
          <LastFlyingDayPanel timeline={timeline} />
          <LatestComments
            studentId={member.id}
            shown={comments.slice(0, COMMENTS_SHOWN)}
            total={comments.length}
          />
          <BadgesPanel
            badges={badges}
            launches={totals.all.launches}
            hasFlownSolo={trainingTotals.solo.launches > 0}
          />
        </>
      }
      right={
        <>
          <LicencePanel
            requirements={pathToLicence(trainingTotals, club.licence_minimums, syllabus, grades)}
            hasGuestFlights={timeline.flights.some((flight) => flight.guest_name)}
          />
          <SyllabusTree
            grades={grades}
            openPhase={nextPhase(syllabus, grades)}
            draw={(exercise) => (
              <ExerciseRow
                key={exercise.id}
                studentId={member.id}
                exercise={exercise}
                grade={grades[exercise.id]}
              />
            )}
          />
          <TrainingRecordDownload studentId={member.id} />
        </>
      }
    />
  );
}

function ProgressScreen({ title, member }: { title: string; member: Member }) {
  const record = useWholeRecord(member.id);
  const ownerName = useRecordOwnerName(member);
  return (
    <Screen title={title} context={ownerName ?? member.display_name} wide>
      {record ? <Progress member={member} record={record} /> : <Loading />}
    </Screen>
  );
}

export const MyProgressScreen = () => <ProgressScreen title="My progress" member={useClub().me} />;

export function StudentProgressScreen({ route }: ScreenProps<'Progress'>) {
  const member = useClub().rows.find('members', route.params.studentId);
  return member ? (
    <ProgressScreen title="Progress" member={member} />
  ) : (
    <AbsentScreen title="Progress" />
  );
}
