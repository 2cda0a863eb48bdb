import type { Flight } from '@yawstring/contract';
import { badgeTitle, earnedBadges, groupBy, hasLanded, tallyOf } from '@yawstring/domain';
import { getClubDate, hoursAndMinutes } from '@yawstring/format';
import { pilotShelf } from '../../../application/records/shelves.ts';
import { Figures, Fold, Icon, ListRow, Panel } from '../../components/index.ts';
import { useSpace } from '../../state/app.ts';
import { useClub, useShelves } from '../../state/records.ts';
import { registrationOf } from '../flights/flightWords.ts';
import { TallyRow } from '../logbook/TallyRow.tsx';

export function DayTotalsPanel({ flights }: { flights: Flight[] }) {
  const club = useClub();
  const { launches, minutes } = tallyOf(flights);
  const fold = (
    title: string,
    field: 'pilot_id' | 'instructor_id' | 'aircraft_id',
    nameOf: (id: string) => string,
  ) => {
    const groups = [...groupBy(flights.filter(hasLanded), (flight) => flight[field])].flatMap(
      ([id, own]) => (id ? { id, tally: tallyOf(own) } : []),
    );
    return (
      <Fold title={title} note={String(groups.length)}>
        {groups
          .sort((a, b) => b.tally.minutes - a.tally.minutes)
          .map(({ id, tally }) => (
            <TallyRow key={id} title={nameOf(id)} tally={tally} />
          ))}
      </Fold>
    );
  };
  return (
    <Panel title="Totals">
      <Figures
        figures={[
          { label: 'Launches', value: launches },
          { label: 'Hours', value: hoursAndMinutes(minutes) },
        ]}
      />
      {fold('By student and pilot', 'pilot_id', club.nameOf)}
      {fold('By instructor', 'instructor_id', club.nameOf)}
      {fold('By aircraft', 'aircraft_id', (aircraft_id) => registrationOf(club, { aircraft_id }))}
    </Panel>
  );
}

export function NewBadgesPanel({ date, pilotIds }: { date: string; pilotIds: string[] }) {
  const { records } = useSpace();
  const { members, syllabus, zone } = useClub();
  const pilots = members.filter(({ id }) => pilotIds.includes(id));
  useShelves<'flights' | 'grades'>(
    ...pilots.flatMap(({ id }) => [pilotShelf(id, 'flights'), pilotShelf(id, 'grades')]),
  );
  const news = pilots.flatMap((member) => {
    const timeline = records.timeline(member.id);
    const badges = timeline
      ? earnedBadges(member, timeline, syllabus).filter(
          ({ earned_at }) => getClubDate(earned_at, zone) === date,
        )
      : [];
    return badges.length > 0 ? { member, badges } : [];
  });
  return (
    news.length > 0 && (
      <Panel title="New levels and badges">
        {news.map(({ member, badges }) => (
          <ListRow
            key={member.id}
            leading={<Icon name="award" ink="go" />}
            title={member.display_name}
            detail={badges.map(({ kind }) => badgeTitle(kind)).join(' · ')}
            detailInk="go"
          />
        ))}
      </Panel>
    )
  );
}
