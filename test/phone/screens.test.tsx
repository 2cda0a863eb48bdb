import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getClubDate } from '@yawstring/format';
import { SCREENS } from '../../app/src/ui/navigation/screenTable.ts';
import { TABS } from '../../app/src/ui/navigation/tabTable.ts';
import { getAfternoonZone } from '../../dev/afternoonZone.ts';
import { clubInMemory } from '../support/clubInMemory.ts';
import { addressOf, EVERY_SCREEN } from '../support/everyScreen.ts';
import { openApp } from './openApp.tsx';

const club = clubInMemory(Date.now());
const { time_zone } = club.seed('clubs', { id: club.club.id, time_zone: getAfternoonZone() });
const flight = club.flight();
const records = {
  flight,
  date: club.seed('flight_days', {
    date: getClubDate(Date.now(), time_zone),
    state: 'active',
  }).date,
  grade: club.grade(flight, 'A1', 'U'),
  comment: club.seed(
    'comments',
    { student_id: club.tom.id, flight_id: flight.id, text: 'Look out more.' },
    club.ruth,
  ),
};

test('the list of every screen lacks none', () => {
  const paths = [...Object.values(TABS), ...Object.values(SCREENS)].map(({ path }) =>
    path.replace('?', ''),
  );
  expect(EVERY_SCREEN.map(([path]) => path).sort()).toEqual(paths.sort());
});

test.each([
  ['', 'nobody', 'Mail me a link'],
  ['sign-in?token=abc', 'nobody', 'Continue'],
  ...EVERY_SCREEN,
])('/%s renders for %s', async (path, who, words) => {
  await openApp(club, club[who], addressOf(path, records));
  expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
});

test('a grade goes from the tap to the server', async () => {
  await openApp(club, club.ruth, addressOf('students/:studentId/grade/:flightId', records));
  fireEvent.press(await screen.findByRole('radio', { name: 'S Solid' }));
  fireEvent.press(screen.getByText('Save 1 grade'));
  await waitFor(() => expect(club.rows.all('grades')).toMatchObject([{ grade: 'S' }]));
});

test('the launch URL is not followed again for the next account', async () => {
  await openApp(club, club.ruth, 'settings');
  fireEvent.press(await screen.findByText('Sign out'));
  fireEvent.press(await screen.findByText('Use a password instead'));
  fireEvent.changeText(screen.getByLabelText('E-mail address'), club.tom.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'any');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('Path to licence')).toBeOnTheScreen();
});
