import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { isHead } from '@yawstring/domain';
import { editing, removing } from '../../../application/records/writes.ts';
import { Button, Panel, Section, TextField } from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useForm } from '../../state/forms.ts';
import { useClub, usePilotRecord } from '../../state/records.ts';
import { HistoryRow } from '../history/HistoryRow.tsx';

export function EditCommentScreen({ route }: ScreenProps<'EditComment'>) {
  const { studentId, commentId } = route.params;
  const { me, nameOf } = useClub();
  const record = usePilotRecord(studentId);
  const comment = record?.comments.find(({ id }) => id === commentId);
  const form = useForm(`comment/${commentId}`, { text: comment?.text ?? '' });
  if (!comment) return <AbsentScreen title="Edit comment" loading={!record} />;

  const save = () =>
    form.submit({
      writes: [editing('comments', comment, { text: form.values.text.trim() })],
      text: 'Comment saved',
    });
  return (
    <Screen
      title="Edit comment"
      context={nameOf(studentId)}
      draft={form}
      action={{ label: 'Save comment', onPress: save }}
      failure={form.failureBeyond('text')}
    >
      <Panel title={`By ${nameOf(comment.author_id)}`}>
        <Section>
          <TextField
            {...form.textField('text')}
            label="Comment"
            multiline
            maxLength={TEXT_LIMITS.notes}
          />
        </Section>
        {isHead(me) && <HistoryRow table="comments" id={comment.id} />}
      </Panel>
      <Button
        look="danger"
        icon="trash-2"
        label="Delete comment"
        onPress={() =>
          form.submit({
            writes: [removing('comments', comment)],
            text: 'Comment deleted',
            undoable: true,
          })
        }
      />
    </Screen>
  );
}
