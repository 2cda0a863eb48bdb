import { cleanup } from '@testing-library/react-native/pure';
import { say } from '../../app/src/ui/state/messages.ts';

afterEach(() => {
  // The automatic cleanup yields first, so pending list and tab timers would fire outside `act`.
  cleanup();
  // A message is module state, and its dismissal timer would keep the worker process alive.
  say(undefined);
});
