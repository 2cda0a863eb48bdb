import { responsibleInstructor, type DueWriteUp } from '@yawstring/domain';
import { getClubTime, counted, abbreviateName } from '@yawstring/format';
import { ListRow, Panel, Remark } from '../../components/index.ts';
import { useClub } from '../../state/records.ts';
import { GradeButton } from './GradeButton.tsx';

export function DueWriteUpsPanel({ due }: { due: DueWriteUp[] }) {
  const { nameOf, zone } = useClub();
  return (
    <Panel title="Waiting for a write-up" note={due.length}>
      {due.length === 0 && <Remark>Every lesson is written up.</Remark>}
      {due.map(({ flight, flights }) => (
        <ListRow
          key={flight.id}
          title={nameOf(flight.pilot_id)}
          detail={`${counted(flights, 'flight')} · ${getClubTime(flight.takeoff_at, zone)} · ${abbreviateName(nameOf(responsibleInstructor(flight)))}`}
          actions={<GradeButton flight={flight} />}
        />
      ))}
    </Panel>
  );
}
