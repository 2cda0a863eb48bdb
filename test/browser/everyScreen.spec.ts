import { addressOf, EVERY_SCREEN } from '../support/everyScreen.ts';
import { newAddress, upsert } from '../support/testClub.ts';
import { button, choose, expect, field, signIn, test, text, title } from './fixtures.ts';
import { checkScreen } from './screenChecks.ts';

const LONG_NAME = 'Maximiliane Wolfeschlegelsteinhausenbergerdorff-Łukasiewicz von Hohenzollern';

async function fillWithLongNames(club) {
  const day = club.day();
  const flight = club.flight({ day_id: day.payload.id, remarks: 'x'.repeat(200) });
  const [grade, comment] = [club.grade(flight, 'A1', 'U'), club.comment(flight, 'Look out more.')];
  await club.head.write([
    upsert('clubs', {
      id: club.id,
      name: 'Akademische Fliegergruppe und Luftsportgemeinschaft Oberschleißheim e. V.',
    }),
    upsert('members', { id: club.tom.member.id, display_name: LONG_NAME }),
    upsert('aircraft', {
      id: club.twoSeaterId,
      type: 'Schempp-Hirth Duo Discus XLT with winglets',
    }),
    upsert('exercises', {
      id: club.exercise('A1').id,
      title: 'Luftraumbeobachtungsverfahren in allen Flugabschnitten',
    }),
    day,
    flight,
    grade,
    comment,
    club.flight({
      day_id: day.payload.id,
      pilot_id: club.peter.member.id,
      instructor_id: null,
      aircraft_id: club.singleSeaterId,
      landing_at: null,
    }),
  ]);
  return {
    date: club.today,
    flight: flight.payload,
    grade: grade.payload,
    comment: comment.payload,
  };
}

const getScreensOf = (who) => EVERY_SCREEN.filter(([, opener]) => opener === who);

/** Opens `address` through the app's history listener, which is faster than loading the page. */
async function navigateInApp(page, address) {
  const previousTitle = await title(page).elementHandle();
  await page.evaluate((url) => {
    history.replaceState(history.state, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/${address}`);
  // Two screens can show the same words, so the previous one must be gone.
  await previousTitle.waitForElementState('hidden');
}

async function expectScreenLoaded(page, words) {
  await expect(text(page, words).first()).toBeVisible();
  await expect(page).toHaveTitle(`${await title(page).textContent()} · Yawstring`);
}

for (const who of ['tom', 'head']) {
  test(`every screen loads from its address, for ${who}`, async ({ page, club }) => {
    test.slow();
    const records = await fillWithLongNames(club);
    await signIn(page, club[who]);
    for (const [path, , words] of getScreensOf(who)) {
      await page.goto(addressOf(path, records));
      await expectScreenLoaded(page, words);
    }
  });
}

// Layout is checked at every size in every theme. axe is slow, so each theme runs it at one size.
for (const [theme, axeSize] of [
  ['Light', 'desk'],
  ['Dark', 'phone'],
  ['High contrast', 'largeText'],
]) {
  test(`every screen is accessible and fits, in the ${theme} theme`, async ({
    page,
    club,
    site,
  }) => {
    test.setTimeout(480_000);
    const records = await fillWithLongNames(club);
    const check = async (name, words) => {
      await expectScreenLoaded(page, words);
      await checkScreen(page, `${theme} ${name}`, axeSize);
    };

    for (const who of ['tom', 'head']) {
      await signIn(page, club[who], '/settings');
      await choose(page, new RegExp(`^${theme}`));
      for (const [path, , words] of getScreensOf(who)) {
        await navigateInApp(page, addressOf(path, records));
        await check(path, words);
      }
      if (who === 'head') {
        await navigateInApp(page, `days/${club.today}`);
        await button(page, 'Debrief and close').click();
        await button(page, 'Close day').click();
        await check('debrief', 'The day cannot close');
      }
      await navigateInApp(page, 'settings');
      await button(page, 'Sign out').click();
      await expect(title(page)).toHaveText('Sign in');
    }

    const email = newAddress();
    await check('sign-in', 'Mail me a link');
    await field(page, 'E-mail address').fill(email);
    await button(page, 'Mail me a link').click();
    await check('sign-in code', 'Check your mail');
    await page.goto(site.inbox.latestTo(email).link);
    await check('sign-in link', 'Continue');
    await button(page, 'Continue').click();
    await check('sign-in password offer', 'Not now');
    await button(page, 'Not now').click();
    await choose(page, 'Create club');
    await button(page, 'Create club').click();
    await check('sign-in create club', "Enter the club's name.");
  });
}
