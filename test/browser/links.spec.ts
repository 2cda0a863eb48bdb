import { button, expect, signIn, test, title } from './fixtures.ts';

test('Back from a linked flight day opens Flight days', async ({ page, club }) => {
  await club.head.write([club.day()]);
  await signIn(page, club.ruth, `/days/${club.today}`);
  await button(page, 'Back').click();
  await expect(title(page)).toHaveText('Flight days');
});

test('Back opens the first tab when the role lacks the parent tab', async ({ page, club }) => {
  await signIn(page, club.tom, `/students/${club.tom.member.id}/comments`);
  await button(page, 'Back').click();
  await expect(title(page)).toHaveText('My progress');
});
