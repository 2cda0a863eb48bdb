import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDraftChanges, getDraftChanges } from '../../app/src/ui/state/storedDraft.ts';
import { holds } from '../support/properties.ts';

const MEMBER_IDS = ['ann', 'bob', 'cem', 'dan'];

test('a list follows the draft for toggled items, and the current record for the others', () => {
  const list = fc.shuffledSubarray(MEMBER_IDS);
  holds(
    fc.property(list, list, list, (baseIds, editedIds, currentIds) => {
      const expectedIds = MEMBER_IDS.filter((id) => {
        const isToggled = baseIds.includes(id) !== editedIds.includes(id);
        return isToggled ? editedIds.includes(id) : currentIds.includes(id);
      });
      const draft = addDraftChanges({}, { ids: editedIds }, { ids: baseIds });
      expect(getDraftChanges(draft, { ids: currentIds }).ids.sort()).toEqual(expectedIds);
    }),
  );
});

test('a stored draft without baseLists keeps its list', () => {
  const draft = { student_ids: ['ann'] };
  expect(getDraftChanges(draft, { student_ids: ['bob'] })).toEqual(draft);
});
