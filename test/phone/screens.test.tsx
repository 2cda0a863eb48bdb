import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getClubDate } from '@yawstring/format';
import { SCREENS } from '../../app/src/ui/navigation/screenTable.ts';
import { TABS } from '../../app/src/ui/navigation/tabTable.ts';
import { clubInMemory } from '../support/clubInMemory.ts';
import { addressOf, EVERY_SCREEN } from '../support/everyScreen.ts';
import { openApp } from './openApp.tsx';

const club = clubInMemory(Date.now());
const flight = club.flight();
const records = {
  flight,
  date: club.seed('flight_days', {
    date: getClubDate(Date.now(), club.club.time_zone),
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
