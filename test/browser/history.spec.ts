import { getClubTime } from '@yawstring/format';
import { edit, minutesAgo, remove } from '../support/testClub.ts';
import { button, expect, expectEmptyOutbox, field, row, signIn, test, text } from './fixtures.ts';

test('the head restores a deleted flight, and its history tells the whole story', async ({
  page,
  club,
}) => {
  const { head, ruth, peter, tom } = club;
  const day = club.day({ state: 'closed' });
  const flight = club.flight({ day_id: day.payload.id, updated_at: minutesAgo(20) });
  await head.write([day]);
  await ruth.write([flight, club.grade(flight, 'A1', 'S')]);
  await ruth.write([edit(flight, { landing_at: minutesAgo(21), instructor_id: peter.member.id })]);
  await peter.push(edit(flight, { remarks: 'Cable break', updated_at: minutesAgo(10) }));
  await peter.write([remove('flights', flight.payload.id)]);

  await signIn(page, head, '/club');
  await row(page, /^Deleted flights/).click();
  await expect(text(page, /^Deleted: Peter Brandt/)).toBeVisible();
  await row(page, /^Restore Tom/).click();
  await expect(text(page, 'Flight restored')).toBeVisible();
  await expectEmptyOutbox(page);
  expect(await tom.rows('flights')).toMatchObject([{ deleted: false }]);

  await row(page, /Restored/).click();
  await expect(row(page, /^A1/)).toBeVisible();
  await row(page, /^History/).click();
  await expect(text(page, /^(Restored|Deleted|Edit overtaken.*|Changed|Added.*)$/)).toHaveText([
    'Restored',
    'Deleted',
    'Edit overtaken by a later change',
    'Changed',
    'Added after the day was closed',
  ]);
  await expect(text(page, 'Was: Ruth Hale')).toBeVisible();
  await expect(
    text(page, new RegExp(`^Was: .*${getClubTime(flight.payload.landing_at, club.zone)}`)),
  ).toBeVisible();
});

test('an author whose edit lost to a later one is told, and can make it stand', async ({
  page,
  context,
  club,
}) => {
  const flight = club.flight();
  const comment = club.comment(flight, 'First words.');
  await club.ruth.write([flight, comment]);
  await signIn(page, club.ruth, `/students/${club.tom.member.id}/comments/${comment.payload.id}`);
  await context.setOffline(true);
  await field(page, 'Comment').fill('My words.');
  await row(page, /^Save/).click();
  await expect(button(page, 'Offline · 1')).toBeVisible();
  await club.head.write([edit(comment, { text: 'Her words.' })]);

  await context.setOffline(false);
  await button(page, 'Not saved · 1').click();
  await expect(text(page, 'Someone changed this after you did')).toBeVisible();
  await button(page, 'Use mine').click();
  await expectEmptyOutbox(page);
  expect(await club.tom.rows('comments')).toMatchObject([{ text: 'My words.' }]);
});
