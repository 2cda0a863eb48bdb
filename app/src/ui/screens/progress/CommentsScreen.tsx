import { mayReadRecord } from '@yawstring/domain';
import { EmptyState, LongList, Panel } from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useClub, useWholeRecord } from '../../state/records.ts';
import { CommentWithTools } from './CommentWithTools.tsx';

export function CommentsScreen({ route }: ScreenProps<'Comments'>) {
  const { studentId } = route.params;
  const { me, nameOf } = useClub();
  const comments = useWholeRecord(studentId)?.comments;
  if (!comments || !mayReadRecord(me, studentId))
    return <AbsentScreen title="Comments" loading={!comments} />;
  return (
    <Screen title="Comments" context={nameOf(studentId)} fixed>
      <LongList
        items={comments}
        keyOf={({ id }) => id}
        draw={(comment, index) => (
          <Panel joinsAbove={index > 0} joinsBelow={index < comments.length - 1}>
            <CommentWithTools comment={comment} editable />
          </Panel>
        )}
        below={
          comments.length === 0 && (
            <EmptyState
              icon="message-square"
              title="No comments yet"
              text="What instructors write after a flight appears here."
            />
          )
        }
      />
    </Screen>
  );
}
