import type { Comment } from '@yawstring/contract';
import { instructs, whyWriteUpIsLocked } from '@yawstring/domain';
import type { Ink } from '@yawstring/tokens';
import { editing } from '../../../application/records/writes.ts';
import { Icon, Stack, Text, Touchable, type IconName } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useSpace } from '../../state/app.ts';
import { useClub } from '../../state/records.ts';
import { saveAtOnce } from '../../state/saving.ts';
import { CommentRow } from './CommentRow.tsx';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  ink: Ink;
  onPress: () => unknown;
}

function ToolButton({ icon, label, ink, onPress }: ToolButtonProps) {
  return (
    <Touchable aria-label={`${label} comment`} onPress={onPress} style={{ alignItems: 'center' }}>
      <Icon name={icon} ink={ink} size={20} />
      <Text as="caption" ink={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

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
          <ToolButton
            icon="bookmark"
            label={pinned ? 'Unpin' : 'Pin'}
            ink={pinned ? 'go' : 'softInk'}
            onPress={togglePin}
          />
          {editable && !whyWriteUpIsLocked(me, comment, space.backend.now()) && (
            <ToolButton
              icon="edit-2"
              label="Edit"
              ink="softInk"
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
