import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { Input, Panel, Section } from '../../components/index.ts';
import type { Form } from '../../state/forms.ts';
import { CommentRow } from '../progress/CommentRow.tsx';
import type { GradeSheet, WriteUp } from './gradeSheet.ts';

export function CommentPanel({ sheet, form }: { sheet: GradeSheet; form: Form<WriteUp> }) {
  return (
    <Panel title="Comment">
      <Section>
        <Input
          {...form.textField('comment')}
          label="Comment"
          multiline
          maxLength={TEXT_LIMITS.notes}
          placeholder="What went well, and what to work on"
        />
      </Section>
      {sheet.otherComments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} />
      ))}
    </Panel>
  );
}
