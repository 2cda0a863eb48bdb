import type { Transcript } from '@yawstring/contract/dictation';
import { survivorOf } from '@yawstring/domain';
import { recentMoment } from '@yawstring/format';
import { useState } from 'react';
import { useStore } from 'zustand';
import { lengthProblems, withTranscript } from '../../../application/dictation/dictatedComment.ts';
import { transcriptOf } from '../../../application/dictation/recordings.ts';
import { ignoreFailure } from '../../../application/storedJson.ts';
import type { Upload } from '../../../application/sync/uploads.ts';
import { Button, FieldError, Input, Panel, Section, Text } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useSpace } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';
import { getDraftKey } from '../../state/drafts.ts';
import { useClub, usePilotRecord } from '../../state/records.ts';
import { saveForm } from '../../state/saving.ts';
import { gradeSheet, writesOfWriteUp, type GradeSheet } from '../grading/gradeSheet.ts';
import { draftNameOf, savedWriteUp, type WriteUpDraft } from '../grading/writeUpDraft.ts';
import { RawTranscript } from './RawTranscript.tsx';
import { RecordingButtons, RecordingStatus } from './RecordingParts.tsx';

interface Props {
  recording: Upload;
  onSaved(): unknown;
}

function TranscriptForm({
  recording,
  transcript,
  sheet,
  onSaved,
}: Props & { transcript: Transcript; sheet: GradeSheet }) {
  const space = useSpace();
  const student = useClub().nameOf(sheet.studentId);
  const attempt = useAttempt();
  const [text, setText] = useState(transcript.text);

  // Corrections are stored with the recording, so they last as long as it does.
  const correct = (text: string) => {
    setText(text);
    attempt.clear();
    const answer = { ...transcript, text };
    void ignoreFailure(
      space.uploads.entries.update([recording.id], (upload) => ({ ...upload, answer })),
    );
  };
  const save = async () => {
    if (!text.trim())
      return [{ code: 'invalid', message: 'Write the comment, or discard the recording.' }];
    const writeUp = { grades: {}, ...withTranscript(savedWriteUp(sheet), { ...transcript, text }) };
    const tooLong = lengthProblems(writeUp);
    if (tooLong.length > 0) return tooLong;
    const writes = writesOfWriteUp(sheet, writeUp, space.backend.now(), space.device.newId);
    const refused = await saveForm(space, writes, { text: `Saved for ${student}` });
    if (refused.length > 0) return refused;
    await space.uploads.discard(recording.id);
    onSaved();
  };

  return (
    <>
      {sheet.ownComment && (
        <Text as="secondary">Follows your comment: “{sheet.ownComment.text}”</Text>
      )}
      <Input label={`Comment for ${student}`} multiline value={text} onChangeText={correct} />
      <RawTranscript text={transcript.raw_transcript} />
      <FieldError>{attempt.failureBeyond()}</FieldError>
      <Button look="filled" label="Save comment" onPress={() => attempt.run(save)} />
    </>
  );
}

/** A recording, and once its text has come, the draft for its author to accept. */
export function ReviewCard({ recording, onSaved }: Props) {
  const { pilot_id: studentId, flight_id } = recording;
  const { backend, memos } = useSpace();
  const club = useClub();
  const routes = useRoutes();
  const record = usePilotRecord(studentId);
  const drafts = useStore(memos.store);
  if (!record) return null;

  const found =
    flight_id && survivorOf(flight_id, (id) => record.flights.find((each) => each.id === id));
  // What was said about a flight that has since been deleted can still go on the student's card.
  const flight = found && !found.deleted && found.pilot_id === studentId ? found : undefined;
  const sheet = gradeSheet(studentId, flight, record, club, backend.now());
  const transcript = transcriptOf(recording);
  const isOrphan = !!flight_id && !flight;
  // Saving that draft later would overwrite whatever was saved here.
  const draft = drafts.get(getDraftKey(draftNameOf(sheet))) as Partial<WriteUpDraft> | undefined;
  const occasion = flight ? 'Flight' : isOrphan ? 'Flight removed' : 'Ground lesson';
  const when = recentMoment(flight?.takeoff_at ?? recording.created_at, club.zone, club.today);

  return (
    <Panel title={club.nameOf(studentId)} note={`${occasion} · ${when}`}>
      <Section>
        {!transcript?.raw_transcript ? (
          <RecordingStatus recording={recording} />
        ) : draft?.comment !== undefined && !isOrphan ? (
          <>
            <Text>{transcript.text}</Text>
            <Text as="secondary">This belongs to a write-up that you have not saved yet.</Text>
            <Button
              look="filled"
              label="Finish the write-up"
              onPress={() => routes.popTo('Grades', { studentId, flightId: flight?.id })}
            />
          </>
        ) : (
          <TranscriptForm {...{ recording, transcript, sheet, onSaved }} />
        )}
        <RecordingButtons recording={recording} />
      </Section>
    </Panel>
  );
}
