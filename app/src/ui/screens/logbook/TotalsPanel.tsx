import type { LogbookTotals, Tallies } from '@yawstring/domain';
import { capitalised, hoursAndMinutes } from '@yawstring/format';
import type { ReactNode } from 'react';
import { Figures, Fold, Panel, Section, Text } from '../../components/index.ts';
import { useClub } from '../../state/records.ts';
import { LAUNCH_OPTIONS, registrationOf } from '../flights/flightWords.ts';
import { TallyRow } from './TallyRow.tsx';

const flownAs = (tallies: Tallies) =>
  (['dual', 'solo', 'instructing'] as const).filter((capacity) => tallies[capacity].launches > 0);

const capacitiesText = (tallies: Tallies) =>
  flownAs(tallies)
    .map((capacity) => `${capitalised(capacity)} ${hoursAndMinutes(tallies[capacity].minutes)}`)
    .join(' · ');

export function TotalsPanel({ totals, children }: { totals: LogbookTotals; children: ReactNode }) {
  const club = useClub();
  const byAircraft = [...totals.byAircraft].sort(([, a], [, b]) => b.all.minutes - a.all.minutes);
  const earlier = byAircraft.reduce(
    (left, [, { all }]) => ({
      launches: left.launches - all.launches,
      minutes: left.minutes - all.minutes,
    }),
    totals.all,
  );
  const methods = LAUNCH_OPTIONS.map(({ value, label }) => ({
    label,
    launches: totals.byMethod[value].all.launches,
  })).filter(({ launches }) => launches > 0);
  return (
    <Panel>
      <Figures
        figures={[
          { label: 'Flights', value: totals.all.launches },
          { label: 'Hours', value: hoursAndMinutes(totals.all.minutes) },
        ]}
      />
      {totals.all.launches > 0 && (
        <>
          <Section>
            <Text as="smallCode">{capacitiesText(totals)}</Text>
            {methods.length > 0 && (
              <Text as="smallCode">
                {methods.map(({ label, launches }) => `${label} ${launches}`).join(' · ')}
              </Text>
            )}
          </Section>
          <Fold title="By role and aircraft">
            {flownAs(totals).map((capacity) => (
              <TallyRow key={capacity} title={capitalised(capacity)} tally={totals[capacity]} />
            ))}
            {byAircraft.map(([aircraft_id, tallies]) => (
              <TallyRow
                key={aircraft_id}
                title={registrationOf(club, { aircraft_id })}
                detail={capacitiesText(tallies)}
                tally={tallies.all}
              />
            ))}
            {earlier.launches > 0 && <TallyRow title="Earlier experience" tally={earlier} />}
          </Fold>
        </>
      )}
      {children}
    </Panel>
  );
}
