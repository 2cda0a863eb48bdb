import { recordedLanding } from '@yawstring/domain';
import { getObservedLanding, type DetectedFlight } from '@yawstring/domain/tracks/detector';
import { getClubDate } from '@yawstring/format';
import { enteredTime, toEnteredLanding, type FlightForm } from '../flights/flightForm.ts';

/** The form with the traced times wherever nobody has chosen one. */
export function withTracedTimes(
  form: FlightForm,
  traced: DetectedFlight | undefined,
  zone: string,
): FlightForm {
  if (!traced) return form;
  const { takeoff } = traced;
  const landing = getObservedLanding(traced);
  const filled = { ...form };
  if (form.takeoff_at.open) {
    filled.date = getClubDate(takeoff, zone);
    filled.takeoff_at = { ...enteredTime(takeoff, zone), open: true };
    if (form.landing_at.open) filled.source = 'gps';
  }
  if (form.landing_at.open && landing !== null) {
    const { landing_at } = recordedLanding(takeoff, landing);
    filled.landing_at = { ...toEnteredLanding(takeoff, landing_at, zone), open: true };
  }
  return filled;
}

/**
 * Emptying a box or changing the date chooses no time, so it stays open to a time that is still to
 * come. One that has come must not spring back while its box is being typed over.
 */
export function keepingOpen(
  changes: Partial<FlightForm>,
  form: FlightForm,
  traced: DetectedFlight | undefined,
): Partial<FlightForm> {
  const kept = { ...changes };
  const found = { takeoff_at: traced?.takeoff, landing_at: traced && getObservedLanding(traced) };
  for (const field of ['takeoff_at', 'landing_at'] as const) {
    const [before, after] = [form[field], changes[field]];
    if (!after || after.exact || found[field]) continue;
    if (after.text === '' || (before.open && 'date' in changes))
      kept[field] = { ...after, open: true };
  }
  return kept;
}
