import { getClubDate } from '@yawstring/format';
import { useClock } from '../../state/clock.ts';
import type { Form } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import { enteredTime, type FlightForm } from './flightForm.ts';

/**
 * Makes the default takeoff follow the clock while the landing is empty, so that a wait before the
 * launch is not flight time. With a landing, the default is the time at which the form was opened.
 */
export function useRunningTakeoff(form: Form<FlightForm>): Form<FlightForm> {
  const { zone } = useClub();
  const { date, takeoff_at, landing_at } = form.values;
  const isRunning = !!takeoff_at.open && !!takeoff_at.exact && landing_at.text === '';
  const now = useClock((instant) => isRunning && instant);
  if (now === false) return form;

  const current = {
    date: getClubDate(now, zone),
    takeoff_at: { ...enteredTime(now, zone), open: true },
  };
  const openedAt = date === current.date ? { date, takeoff_at } : current;
  function changeValues(changes: Partial<FlightForm>) {
    // The draft stores the default takeoff only along with an entered time, so that it cannot go stale.
    const isTimeEntered = 'takeoff_at' in changes || 'landing_at' in changes;
    form.change({ ...(isTimeEntered && openedAt), ...changes });
  }
  return { ...form, values: { ...form.values, ...current }, change: changeValues };
}
