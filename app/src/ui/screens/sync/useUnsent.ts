import { useStore } from 'zustand';
import { useSpace } from '../../state/app.ts';

/** What has not reached the server, and how the last try went. */
export function useUnsent() {
  const { outbox, uploads, sync } = useSpace();
  useStore(outbox.saves.store);
  useStore(uploads.entries.store);
  const files = uploads.entries.values().filter((upload) => upload.answer === undefined);
  const parkedFiles = files.filter((upload) => upload.problem).length;
  return {
    outcome: useStore(sync.store, (state) => state.outcome),
    waiting: outbox.waiting,
    parked: outbox.parked,
    files,
    waitingCount: outbox.waiting.length + files.length - parkedFiles,
    parkedCount: outbox.parked.length + parkedFiles,
  };
}
