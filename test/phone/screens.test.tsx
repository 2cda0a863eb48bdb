import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { clubInMemory } from '../support/clubInMemory.ts';
import { openApp } from './openApp.tsx';

const club = clubInMemory(Date.now());
const flight = club.flight();
club.grade(flight, 'A1', 'U');
club.seed(
  'comments',
  { student_id: club.tom.id, flight_id: flight.id, text: 'Look out more.' },
  club.ruth,
);

const address = (path) => path.replace(':tom', club.tom.id).replace(':flight', flight.id);

test.each([
  ['', undefined, 'Mail me a link'],
  ['sign-in?token=abc', undefined, 'Continue'],
  ['students', 'ruth', 'unsure in last flight'],
  ['students/:tom', 'ruth', 'Look out more.'],
  ['students/:tom/grade/:flight', 'ruth', 'Briefed for this flight'],
  ['new-flight', 'ruth', 'Save as in the air'],
  ['pilots/:tom/flights/:flight/edit', 'ruth', 'Save flight'],
  ['progress', 'tom', 'Look out more.'],
  ['club', 'head', 'D-1234'],
  ['club/aircraft', 'head', 'Save aircraft'],
  ['club/invites', 'head', 'No invite is waiting.'],
  ['join', 'tom', 'Another club'],
  ['sync', 'tom', 'Nothing is waiting'],
  ['settings', 'tom', 'High contrast'],
])('/%s renders for %s', async (path, who, expected) => {
  await openApp(club, club[who], address(path));
  expect((await screen.findAllByText(expected))[0]).toBeOnTheScreen();
});

test('a grade goes from the tap to the server', async () => {
  await openApp(club, club.ruth, address('students/:tom/grade/:flight'));
  fireEvent.press(await screen.findByRole('radio', { name: 'S Solid' }));
  fireEvent.press(screen.getByText('Save 1 grade'));
  await waitFor(() => expect(club.rows.all('grades')).toMatchObject([{ grade: 'S' }]));
});
