import type { Requirement } from '@yawstring/domain';
import { hoursAndMinutes } from '@yawstring/format';
import { Icon, Inline, Meter, Panel, Remark, Section, Text } from '../../components/index.ts';

interface Props {
  requirements: Requirement[];
  hasGuestFlights: boolean;
}

export function LicencePanel({ requirements, hasGuestFlights }: Props) {
  const metCount = requirements.filter(({ met }) => met).length;
  return (
    <Panel title="Path to licence" note={`${metCount} of ${requirements.length} met`}>
      {requirements.map(({ title, unit, have, need, met }) => (
        <Section key={title}>
          <Inline spread>
            <Inline noWrap>
              <Text as="strong">{title}</Text>
              {met && <Icon name="check" ink="go" size={18} />}
            </Inline>
            <Text as="code" ink={met ? 'go' : 'ink'}>
              {[have, need]
                .map((value) => (unit === 'minutes' ? hoursAndMinutes(value) : value))
                .join(' / ')}
            </Text>
          </Inline>
          <Meter label={title} share={have / need} />
        </Section>
      ))}
      {hasGuestFlights && (
        <Remark>Flights with a guest are in the logbook, but do not count here.</Remark>
      )}
      {metCount === requirements.length && (
        <Remark>
          The club's minimums are met. The training head decides about the skill test.
        </Remark>
      )}
    </Panel>
  );
}
