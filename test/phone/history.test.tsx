import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { clubInMemory } from '../support/clubInMemory.ts';
import { MemoryBackend } from '../support/memoryBackend.ts';
import { openApp } from './openApp.tsx';

const club = clubInMemory(Date.now());

/** Services on which one route gives this answer, or none. */
function answering(route, answer) {
  const { transport } = new MemoryBackend(club);
  return {
    transport: async (request) =>
      request.path.includes(route)
        ? { status: 200, serverTime: Date.now(), body: answer() }
        : transport(request),
  };
}

test('a deleted flight is restored with one tap', async () => {
  const flight = club.flight({ deleted: true });
  const deletions = [{ flight, member_id: club.ruth.id, at: flight.updated_at }];
  await openApp(
    club,
    club.head,
    'club/deleted-flights',
    answering('/deleted-flights', () => ({ deletions })),
  );
  fireEvent.press(await screen.findByText('Restore'));
  await waitFor(() => expect(club.rows.find('flights', flight.id).deleted).toBe(false));
});

test("a history that failed to load can be retried, and names a change down to the weather's figures", async () => {
  const before = club.seed('flight_days', {
    date: '2026-05-16',
    weather_json: { wind_kt: 8, runway: '27' },
  });
  const after = {
    ...before,
    weather_json: { wind_kt: 8, runway: '09' },
    student_ids: [club.tom.id],
  };
  const answer = jest.fn(() => ({
    events: [{ kind: 'changed', member_id: club.ruth.id, at: before.updated_at, before, after }],
  }));
  answer.mockImplementationOnce(() => {
    throw new Error('No network');
  });
  await openApp(
    club,
    club.head,
    `history/flight_days/${before.id}`,
    answering('/history/', answer),
  );
  fireEvent.press(await screen.findByText('Retry'));
  for (const words of ['Weather · Runway', '09', 'Was: 27', 'Tom Okafor'])
    expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(screen.queryByText(/Wind/)).toBeNull();
});
