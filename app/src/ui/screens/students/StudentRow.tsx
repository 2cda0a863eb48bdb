import { levelOf } from '@yawstring/domain';
import type { ReactNode } from 'react';
import { Light, LIGHT_INKS, ListRow, Stack, Text } from '../../components/index.ts';
import { useClub } from '../../state/records.ts';
import { reasonsText, type ListedStudent } from './studentList.ts';

interface Props {
  student: ListedStudent;
  highlighted?: boolean;
  onOpen: (studentId: string) => void;
  children?: ReactNode;
}

export function StudentRow({
  student: { member, summary, light },
  highlighted,
  onOpen,
  children,
}: Props) {
  const days = light.days_since_flight;
  return (
    <ListRow
      title={member.display_name}
      detail={reasonsText(light)}
      detailInk={LIGHT_INKS[light.colour]}
      leading={<Light colour={light.colour} />}
      trailing={
        <Stack gap="none">
          <Text as="code" align="right">
            {days === null ? 'never' : days === 0 ? 'today' : `${days} d`}
          </Text>
          <Text as="label" align="right">
            Level {levelOf(useClub().syllabus, summary.grades)}
          </Text>
        </Stack>
      }
      mark={null}
      highlighted={highlighted}
      onPress={() => onOpen(member.id)}
    >
      {children}
    </ListRow>
  );
}
