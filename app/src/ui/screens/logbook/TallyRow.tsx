import type { Tally } from '@yawstring/domain';
import { ListRow, Text } from '../../components/index.ts';
import { tallyText } from '../flights/flightWords.ts';

export function TallyRow({
  title,
  detail,
  tally,
}: {
  title: string;
  detail?: string;
  tally: Tally;
}) {
  return (
    <ListRow
      title={title}
      detail={detail}
      trailing={
        <Text as="smallCode" ink="ink">
          {tallyText(tally)}
        </Text>
      }
    />
  );
}
