import { button, expect, field, signIn, test, text } from './fixtures.ts';
import { getLaunchOptions } from './launchOptions.ts';

test.use({
  launchOptions: getLaunchOptions(
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream=deny',
  ),
  serverOptions: { transcribe: async () => '' },
});

test('acceptance check 11: dictation', async ({ page, club }) => {
  const flight = club.flight();
  await club.ruth.write([flight]);
  await signIn(page, club.ruth, `/students/${club.tom.member.id}/grade/${flight.payload.id}`);

  for (let tapCount = 0; tapCount < 2; tapCount++) {
    await button(page, 'Dictate').click();
    await expect(text(page, 'Microphone off — type your comment')).toBeInViewport();
    await expect(field(page, 'Comment')).toBeFocused();
  }
});
