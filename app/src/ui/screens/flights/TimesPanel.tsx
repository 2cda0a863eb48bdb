import { LONGEST_FLIGHT_MS, recordedLanding } from '@yawstring/domain';
import { DAY_MS, toMillis } from '@yawstring/format';
import type { ReactNode } from 'react';
import { Button, DateField, Panel, TimeField } from '../../components/index.ts';
import { useSpace } from '../../state/app.ts';
import { useClock } from '../../state/clock.ts';
import type { Form } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import {
  enteredTime,
  movedToDate,
  mustHaveLanded,
  type EnteredFlight,
  type FlightForm,
} from './flightForm.ts';

interface Props {
  form: Form<FlightForm>;
  entered: EnteredFlight | undefined;
}

/** One tap out of a refused landing time, where one is likely. */
function LandingFix({ form, entered }: Props) {
  const { zone } = useClub();
  const { backend } = useSpace();
  const code = form.problems.find(({ field }) => field === 'landing_at')?.code;
  if (!entered?.landing_at) return null;

  const landAt = (instant: string | number) =>
    form.change({ landing_at: enteredTime(instant, zone) });
  if (code === 'too_short')
    return (
      <Button
        label="Record it as 1 minute"
        onPress={() => landAt(recordedLanding(entered.takeoff_at, entered.takeoff_at).landing_at)}
      />
    );
  const nextDay = toMillis(entered.landing_at) + DAY_MS;
  const crossesMidnight =
    code === 'landing_before_takeoff' &&
    nextDay <= backend.now() &&
    nextDay - toMillis(entered.takeoff_at) <= LONGEST_FLIGHT_MS;
  return (
    crossesMidnight && <Button label="It landed after midnight" onPress={() => landAt(nextDay)} />
  );
}

export function LandingField({ form, entered }: Props) {
  const { zone } = useClub();
  const { backend } = useSpace();
  const canLandNow = useClock((now) => !mustHaveLanded(form.values, zone, now));
  const landNow = () => form.change({ landing_at: enteredTime(backend.now(), zone) });
  return (
    <TimeField
      label="Landing"
      value={form.values.landing_at.text}
      error={form.errorAt('landing_at')}
      onChange={(text) => form.change({ landing_at: { text } })}
      onNow={canLandNow ? landNow : undefined}
    >
      <LandingFix form={form} entered={entered} />
    </TimeField>
  );
}

export function TimesPanel({ form, entered, children }: Props & { children?: ReactNode }) {
  const { zone, today } = useClub();
  const { backend } = useSpace();
  const { values } = form;
  // Naming the landing too clears its error, which a new takeoff may have mended.
  const changeTakeoff = (changes: Partial<FlightForm>) =>
    form.change({ landing_at: values.landing_at, ...changes });
  return (
    <Panel title="Times">
      <TimeField
        label="Takeoff"
        value={values.takeoff_at.text}
        error={form.errorAt('takeoff_at')}
        onChange={(text) => changeTakeoff({ takeoff_at: { text } })}
        onNow={() => changeTakeoff({ date: today, takeoff_at: enteredTime(backend.now(), zone) })}
      />
      <LandingField form={form} entered={entered} />
      {children}
      <DateField
        label="Date"
        value={values.date}
        today={today}
        error={form.errorAt('date')}
        onChange={(date) => form.change(movedToDate(values, date))}
      />
    </Panel>
  );
}
