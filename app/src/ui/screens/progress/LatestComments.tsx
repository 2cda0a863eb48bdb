import type { Comment } from '@yawstring/contract';
import { ListRow, Panel, Remark, Text } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { CommentWithTools } from './CommentWithTools.tsx';

export function LatestComments({
  studentId,
  shown,
  total,
}: {
  studentId: string;
  shown: Comment[];
  total: number;
}) {
  const routes = useRoutes();
  return (
    <Panel title="Latest comments">
      {shown.map((comment) => (
        <CommentWithTools key={comment.id} comment={comment} />
      ))}
      {total === 0 ? (
        <Remark>No comments yet.</Remark>
      ) : (
        <ListRow
          title="All comments"
          trailing={<Text as="code">{total}</Text>}
          onPress={() => routes.navigate('Comments', { studentId })}
        />
      )}
    </Panel>
  );
}
