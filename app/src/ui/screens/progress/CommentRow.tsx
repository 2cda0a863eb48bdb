import type { Comment } from '@yawstring/contract';
import { recentMoment } from '@yawstring/format';
import type { ReactNode } from 'react';
import { Inline, Section, Stack, Text } from '../../components/index.ts';
import { useClub } from '../../state/records.ts';

export function CommentRow({
  comment,
  beside,
  children,
}: {
  comment: Comment;
  beside?: ReactNode;
  children?: ReactNode;
}) {
  const { nameOf, zone, today } = useClub();
  return (
    <Section>
      <Inline noWrap style={{ alignItems: 'flex-start' }}>
        <Stack gap="xs" grow={0}>
          <Text as="label">
            {nameOf(comment.author_id)} · {recentMoment(comment.created_at, zone, today)}
          </Text>
          <Text selectable>{comment.text}</Text>
        </Stack>
        {beside}
      </Inline>
      {children}
    </Section>
  );
}
