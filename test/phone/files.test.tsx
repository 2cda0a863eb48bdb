import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { clubInMemory } from '../support/clubInMemory.ts';
import { MemoryBackend } from '../support/memoryBackend.ts';
import { openApp } from './openApp.tsx';

const club = clubInMemory(Date.now());
club.flight();

/** A `MemoryBackend` transport with overrides: `handlers` is keyed by the last path segment. */
function createTransport(handlers) {
  const backend = new MemoryBackend(club);
  return async (request) => {
    const handler = handlers[request.path.split('/').at(-1)];
    return handler
      ? { status: 200, serverTime: Date.now(), body: handler(request) }
      : backend.transport(request);
  };
}

test('a picked list is previewed, and saved with the answers given', async () => {
  const options = [{ value: 'winch', label: 'Winch' }];
  const save = jest.fn(() => ({ state: 'saved', flights: 3 }));
  const transport = createTransport({
    save,
    preview: ({ json: { answers } }) => ({
      layout: 'Startkladde',
      questions: [
        {
          key: 'launch:x',
          kind: 'launch',
          subject: 'Launch method “X”',
          options,
          answer: answers['launch:x'] ?? null,
        },
      ],
      new_flights: 3,
      already_logged: 0,
      sample: [],
      overlapping_lines: [],
      skipped: [{ reason: 'No landing time.', lines: [4, 9] }],
    }),
  });
  const pick = async () => ({ name: 'may.csv', size: 1, bytes: async () => new Uint8Array(1) });
  await openApp(club, club.head, 'club/import', { transport, documents: { pick } });

  fireEvent.press(await screen.findByText('Choose a file'));
  expect(await screen.findByText('Lines 4, 9')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Winch' }));
  fireEvent.press(await screen.findByText('Import 3 flights'));
  expect(await screen.findByText('3 flights imported')).toBeOnTheScreen();
  expect(save.mock.calls).toMatchObject([[{ json: { answers: { 'launch:x': 'winch' } } }]]);
});

test('a training record goes to the share sheet', async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  const offer = jest.fn();
  const transport = createTransport({ 'training-record.pdf': () => bytes });
  await openApp(club, club.tom, 'progress', { transport, documents: { offer } });

  fireEvent.press(await screen.findByText('Training record as PDF'));
  await waitFor(() =>
    expect(offer).toHaveBeenCalledWith(
      expect.stringMatching(/^Training-record-Tom-.*\.pdf$/),
      'application/pdf',
      bytes,
    ),
  );
});
