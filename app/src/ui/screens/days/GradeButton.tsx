import type { Flight } from '@yawstring/contract';
import { Button } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useClub } from '../../state/records.ts';

export function GradeButton({ flight }: { flight: Flight }) {
  const routes = useRoutes();
  return (
    <Button
      look="filled"
      label="Grade"
      spoken={`Grade ${useClub().nameOf(flight.pilot_id)}`}
      onPress={() => routes.navigate('Grades', { studentId: flight.pilot_id, flightId: flight.id })}
    />
  );
}
