import type { LicenceMinimums } from '@yawstring/contract';
import { LAUNCH_METHODS } from '@yawstring/contract/terms';
import { SFCL_MINIMUMS } from '@yawstring/domain';
import { capitalised, hoursAndMinutes } from '@yawstring/format';
import { editing } from '../../../application/records/writes.ts';
import {
  Button,
  FieldRow,
  Panel,
  Remark,
  Section,
  Text,
  TextField,
} from '../../components/index.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useForm } from '../../state/forms.ts';
import { useClub } from '../../state/records.ts';
import { amountBox, readAmounts } from './amounts.ts';

const SHARES = ['dual', 'solo', 'total'] as const;

const asText = ({
  training_min,
  dual_min,
  solo_min,
  launches,
  by_method,
}: LicenceMinimums): Record<string, string> => ({
  training_min: hoursAndMinutes(training_min),
  dual_min: hoursAndMinutes(dual_min),
  solo_min: hoursAndMinutes(solo_min),
  launches: String(launches),
  ...Object.fromEntries(
    LAUNCH_METHODS.flatMap((method) =>
      SHARES.map((share) => [`${method} ${share}`, String(by_method[method][share])]),
    ),
  ),
});

function asMinimums(amounts: Record<string, number>): LicenceMinimums {
  const { training_min, dual_min, solo_min, launches } = amounts;
  const by_method = Object.fromEntries(
    LAUNCH_METHODS.map((method) => [
      method,
      Object.fromEntries(SHARES.map((share) => [share, amounts[`${method} ${share}`]])),
    ]),
  );
  return { training_min, dual_min, solo_min, launches, by_method } as LicenceMinimums;
}

export function MinimumsScreen() {
  const { club } = useClub();
  const form = useForm('minimums', asText(club.licence_minimums));
  const box = (name: string, label: string, spoken = label) => (
    <TextField
      key={name}
      {...form.textField(name)}
      {...amountBox(name)}
      grow={64}
      label={label}
      aria-label={spoken}
    />
  );
  const save = () => {
    const { amounts, problems } = readAmounts(form.values);
    return form.submit({
      problems,
      writes: [editing('clubs', club, { licence_minimums: asMinimums(amounts) })],
      text: 'Minimums saved',
    });
  };
  return (
    <Screen
      title="Licence minimums"
      context={club.name}
      draft={form}
      action={{ label: 'Save minimums', onPress: save }}
      failure={form.failureBeyond(...Object.keys(form.values))}
    >
      <Panel title="In all">
        <Section>
          <FieldRow>
            {box('launches', 'Launches')}
            {box('training_min', 'Hours')}
          </FieldRow>
          <FieldRow>
            {box('dual_min', 'Dual hours')}
            {box('solo_min', 'Solo hours')}
          </FieldRow>
        </Section>
      </Panel>
      <Panel title="Launches by one method">
        {LAUNCH_METHODS.map((method) => (
          <Section key={method}>
            <Text as="strong">{capitalised(method)}</Text>
            <FieldRow>
              {SHARES.map((share) =>
                box(`${method} ${share}`, share, `${capitalised(method)} ${share}`),
              )}
            </FieldRow>
          </Section>
        ))}
        <Remark>A student needs only one method. A minimum of 0 is left out.</Remark>
      </Panel>
      <Text as="secondary">
        The defaults follow Part-SFCL. Check them against the rules that apply to you: no authority
        has approved Yawstring.
      </Text>
      <Button label="Fill in the defaults" onPress={() => form.change(asText(SFCL_MINIMUMS))} />
    </Screen>
  );
}
