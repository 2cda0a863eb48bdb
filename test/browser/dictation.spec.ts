import { UnreadableAudio } from '../../server/src/application/ports.ts';
import { remove } from '../support/testClub.ts';
import {
  button,
  expect,
  expectEmptyOutbox,
  field,
  giveGrade,
  row,
  signIn,
  storedKeys,
  test,
  text,
  title,
} from './fixtures.ts';
import { getLaunchOptions } from './launchOptions.ts';
import { checkScreen } from './screenChecks.ts';

const RAW_TRANSCRIPT = 'um, the the round out was late. do not turn right';
const CLEANED_TEXT = 'The round-out was late. Do not turn right.';

let transcribeSpeech;
test.beforeEach(() => void (transcribeSpeech = async () => RAW_TRANSCRIPT));
test.use({
  launchOptions: getLaunchOptions(
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ),
  permissions: ['microphone'],
  serverOptions: { transcribe: (speech) => transcribeSpeech(speech) },
});

async function openGrades(page, club) {
  const flight = club.flight();
  await club.ruth.write([flight]);
  await signIn(page, club.ruth);
  await page.goto(`/students/${club.tom.member.id}/grade/${flight.payload.id}`);
  await expect(button(page, 'Dictate')).toBeVisible();
  return flight;
}

async function startRecording(page) {
  await button(page, 'Dictate').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
}

async function dictateComment(page) {
  await startRecording(page);
  await button(page, 'Stop dictating').click();
}

const expectComments = (user, comments) =>
  expect.poll(() => user.rows('comments')).toMatchObject(comments);
const expectNoRecordings = (page) =>
  expect.poll(async () => (await storedKeys(page, /^(uploads|file)\//)).length).toBe(0);

test('dictated text follows what was typed, and its raw transcript is kept', async ({
  page,
  club,
}) => {
  await openGrades(page, club);
  await field(page, 'Comment').fill('Good lookout.');
  await startRecording(page);
  await checkScreen(page, 'dictating', 'phone');
  await button(page, 'Stop dictating').click();
  await expect(field(page, 'Comment')).toHaveValue(`Good lookout. ${CLEANED_TEXT}`);
  await button(page, 'Raw transcript').click();
  await expect(text(page, RAW_TRANSCRIPT)).toBeVisible();

  // Left unsaved, it is not forgotten.
  await button(page, 'Back').click();
  await button(page, '1 dictation to review').click();
  await button(page, 'Finish the write-up').click();
  await button(page, 'Save comment').click();
  await expectComments(club.ruth, [
    { text: `Good lookout. ${CLEANED_TEXT}`, raw_transcript: RAW_TRANSCRIPT },
  ]);
  await expectComments(club.tom, [{ raw_transcript: null }]);
  await expectNoRecordings(page);
});

test('a recording made offline survives a restart and becomes a draft to accept', async ({
  page,
  context,
  club,
}) => {
  await openGrades(page, club);
  await context.setOffline(true);
  await giveGrade(page, 'A1', 'S');
  await dictateComment(page);
  await expect(text(page, 'Recording kept')).toBeVisible();
  await expect(field(page, 'Comment')).toBeFocused();
  await page.keyboard.type('Gusty.');
  await button(page, 'Save 1 grade').click();
  await expect(title(page)).toHaveText('Students');

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');
  await button(page, '1 dictation to review').click();
  await expectEmptyOutbox(page);
  expect(await club.tom.rows('grades')).toMatchObject([{ grade: 'S' }]);
  await expectComments(club.tom, [{ text: 'Gusty.' }]);

  await button(page, 'Play').click();
  await expect(button(page, 'Stop playing')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
  await expect(text(page, "can't be played")).toBeHidden();
  await checkScreen(page, 'dictation to review', 'phone');
  await expect(field(page, 'Comment for Tom Okafor')).toHaveValue(CLEANED_TEXT);
  await field(page, 'Comment for Tom Okafor').fill('The round-out was late.');
  await button(page, 'Save comment').click();
  await expectComments(club.ruth, [
    { text: 'Gusty. The round-out was late.', raw_transcript: RAW_TRANSCRIPT },
  ]);
  await expect(title(page)).toHaveText('Students');
  await expectNoRecordings(page);
});

test('saving or leaving in mid-sentence keeps a ground lesson’s words for review', async ({
  page,
  club,
}) => {
  await signIn(page, club.ruth);
  await row(page, 'Tom Okafor').click();
  for (const leaveScreen of [
    () => button(page, 'Save').click(),
    () => button(page, 'Back').click(),
    () => page.goBack(),
  ]) {
    await row(page, /ground lesson/i).click();
    await startRecording(page);
    await leaveScreen();
    await expect(title(page)).toHaveText('Tom Okafor');
  }
  await button(page, '3 dictations to review').click();
  expect(await club.tom.rows('comments')).toEqual([]);
  await button(page, 'Save comment').first().click();
  await expectComments(club.tom, [{ text: CLEANED_TEXT, flight_id: null }]);
});

test('grades do not wait for a slow engine, and its text outlives the flight', async ({
  page,
  club,
}) => {
  let resolveTranscript;
  const pendingTranscript = new Promise((resolve) => (resolveTranscript = resolve));
  transcribeSpeech = () => pendingTranscript;
  const flight = await openGrades(page, club);
  await dictateComment(page);
  await expect(text(page, 'Writing it down…')).toBeVisible();
  await giveGrade(page, 'A1', 'U');
  await button(page, 'Save 1 grade').click();
  await expect.poll(() => club.tom.rows('grades')).toHaveLength(1);

  await club.head.write([remove('flights', flight.payload.id)]);
  resolveTranscript(RAW_TRANSCRIPT);
  await button(page, '1 dictation to review').click();
  await page.reload();
  await expect(text(page, 'Flight removed')).toBeVisible();
  await button(page, 'Save comment').click();
  await expectComments(club.tom, [{ text: CLEANED_TEXT, flight_id: null }]);
});

test('cancelling, silence and a refusal add nothing and lose nothing', async ({ page, club }) => {
  await openGrades(page, club);
  await startRecording(page);
  await button(page, 'Cancel dictation').click();
  await expect(text(page, 'Dictation cancelled')).toBeVisible();
  await expectNoRecordings(page);

  transcribeSpeech = () => Promise.reject(new UnreadableAudio());
  await button(page, 'Undo').click();
  await expect(text(page, "The speech server couldn't read this recording.")).toBeVisible();
  await expect(field(page, 'Comment')).toBeFocused();
  await button(page, 'Discard').click();
  await button(page, 'Undo').click();

  transcribeSpeech = async () => '[BLANK_AUDIO]';
  await button(page, 'Try again').click();
  await expect(text(page, 'Nothing heard')).toBeVisible();
  await expect(field(page, 'Comment')).toHaveValue('');
  await button(page, 'Grade later').click();
  await expectNoRecordings(page);
});

test('"not set up" is known before a word is spoken, offline too', async ({
  page,
  context,
  club,
}) => {
  await page.route('**/clubs/*/dictation', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { available: false } }),
  );
  await signIn(page, club.ruth);
  await expect.poll(() => storedKeys(page, /dictation\/available$/)).toHaveLength(1);
  await context.setOffline(true);
  await row(page, 'Tom Okafor').click();
  await row(page, /ground lesson/i).click();
  await button(page, 'Dictate').click();
  await expect(text(page, 'Dictation is not set up')).toBeVisible();
  await expect(field(page, 'Comment')).toBeFocused();
});
