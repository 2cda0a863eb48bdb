import type { Problem } from '@yawstring/domain';
import type { ClubSpace } from '../../application/clubSpace.ts';
import type { Write } from '../../application/records/writes.ts';
import { watchForBadges } from './celebrations.ts';
import { say } from './messages.ts';

const CELEBRATION_DELAY_MS = 200;

export interface Confirmation {
  text: string;
  undoable?: boolean;
}

/** Saves for a form, which shows the returned problems by its fields. None means saved. */
export async function saveForm(
  space: ClubSpace,
  writes: Write[],
  confirmation?: Confirmation,
): Promise<Problem[]> {
  const celebrateNewBadges = await watchForBadges(space, writes);
  const result = await space.save(...writes);
  if (!result.saved) return result.problems;
  // The screen shows the save first.
  setTimeout(celebrateNewBadges, CELEBRATION_DELAY_MS);
  if (confirmation) {
    const undo = () => saveAtOnce(space, result.undo, { text: 'Undone' });
    say({ text: confirmation.text, undo: confirmation.undoable ? undo : undefined });
  }
  return [];
}

/** Saves for a single tap, which has no field to show a problem by. */
export async function saveAtOnce(
  space: ClubSpace,
  writes: Write[],
  confirmation?: Confirmation,
): Promise<boolean> {
  const [problem] = await saveForm(space, writes, confirmation);
  if (problem) say({ text: problem.message, failed: true });
  return !problem;
}
