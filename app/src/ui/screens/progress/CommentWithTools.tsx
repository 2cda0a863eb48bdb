import type { Comment } from '@yawstring/contract';
import { instructs, whyWriteUpIsLocked } from '@yawstring/domain';
import { editing } from '../../../application/records/writes.ts';
import { Icon, IconButton, Stack, Text, Touchable } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useSpace } from '../../state/app.ts';
import { useClub } from '../../state/records.ts';
import { saveAtOnce } from '../../state/saving.ts';
import { CommentRow } from './CommentRow.tsx';

/** A comment that an instructor can pin. Where it is `editable`, its author can also change it and read what was dictated. */
export function CommentWithTools({ comment, editable }: { comment: Comment; editable?: boolean }) {
  const space = useSpace();
  const routes = useRoutes();
  const { me } = useClub();
  if (!instructs(me)) return <CommentRow comment={comment} />;

  const { pinned, raw_transcript } = comment;
  const togglePin = () =>
    saveAtOnce(space, [editing('comments', comment, { pinned: !pinned })], {
      text: pinned ? 'Unpinned' : 'Pinned to the top of the card',
      undoable: true,
    });
  return (
    <CommentRow
      comment={comment}
      beside={
        <Stack gap="none">
          <Touchable
            aria-label={pinned ? 'Unpin comment' : 'Pin comment'}
            onPress={togglePin}
            style={{ alignItems: 'center' }}
          >
            <Icon name="bookmark" ink={pinned ? 'go' : 'softInk'} size={20} />
            <Text as="caption" ink={pinned ? 'go' : 'softInk'}>
              {pinned ? 'Unpin' : 'Pin'}
            </Text>
          </Touchable>
          {editable && !whyWriteUpIsLocked(me, comment, space.backend.now()) && (
            <IconButton
              icon="edit-2"
              label="Edit comment"
              onPress={() =>
                routes.navigate('EditComment', {
                  studentId: comment.student_id,
                  commentId: comment.id,
                })
              }
            />
          )}
        </Stack>
      }
    >
      {editable && !!raw_transcript && (
        <Text as="secondary" selectable>
          As dictated: {raw_transcript}
        </Text>
      )}
    </CommentRow>
  );
}
