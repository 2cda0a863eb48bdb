import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { transcriptOf } from '../../../application/dictation/recordings.ts';
import type { Upload } from '../../../application/sync/uploads.ts';
import {
  Button,
  Inline,
  Input,
  Notice,
  Panel,
  Section,
  Stack,
  Text,
} from '../../components/index.ts';
import type { Form } from '../../state/forms.ts';
import { LiveTake } from '../dictation/LiveTake.tsx';
import { MicrophoneButton } from '../dictation/MicrophoneButton.tsx';
import { RawTranscript } from '../dictation/RawTranscript.tsx';
import { RecordingButtons, RecordingStatus } from '../dictation/RecordingParts.tsx';
import type { Dictation } from '../dictation/useDictation.ts';
import { CommentRow } from '../progress/CommentRow.tsx';
import type { GradeSheet } from './gradeSheet.ts';
import type { WriteUpDraft } from './writeUpDraft.ts';

function KeptRecording({ recording, dictation }: { recording: Upload; dictation: Dictation }) {
  const text = transcriptOf(recording)?.text;
  return (
    <Section>
      {text ? (
        <>
          <Text as="label" ink="info">
            Dictated earlier
          </Text>
          <Text>{text}</Text>
          <Button
            look="filled"
            label="Add to comment"
            onPress={() => dictation.accept(recording)}
          />
        </>
      ) : (
        <RecordingStatus recording={recording} />
      )}
      {/* Playing would end a phone's recording. */}
      {!dictation.live && !dictation.isAwaited(recording) && (
        <RecordingButtons recording={recording} />
      )}
    </Section>
  );
}

interface Props {
  sheet: GradeSheet;
  form: Form<WriteUpDraft>;
  dictation: Dictation;
}

export function CommentPanel({ sheet, form, dictation }: Props) {
  const { live, hindrance } = dictation;
  const { raw_transcript, comment } = form.values;
  return (
    <Panel title="Comment" note={raw_transcript ? 'Dictated' : undefined}>
      <Section>
        {hindrance && <Notice ink="caution" {...hindrance} />}
        <Inline noWrap gap="md" style={{ alignItems: 'flex-start' }}>
          <Stack grow={0}>
            {live ? (
              <LiveTake takeRef={dictation.takeRef} onEnd={dictation.onEnd} />
            ) : (
              <Input
                {...form.textField('comment')}
                ref={dictation.fieldRef}
                label="Comment"
                multiline
                maxLength={Math.max(TEXT_LIMITS.notes, comment.length)}
                placeholder="What went well, and what to work on"
              />
            )}
          </Stack>
          <MicrophoneButton live={live} onPress={dictation.toggle} />
        </Inline>
        {live && !!comment && <Text as="secondary">{comment}</Text>}
        <RawTranscript text={raw_transcript} />
      </Section>
      {dictation.recordings.map((recording) => (
        <KeptRecording key={recording.id} recording={recording} dictation={dictation} />
      ))}
      {sheet.otherComments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} />
      ))}
    </Panel>
  );
}
