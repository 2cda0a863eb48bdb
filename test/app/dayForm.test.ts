import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getEditedFields, rebaseList } from '../../app/src/ui/screens/days/dayForm.ts';
import { holds } from '../support/properties.ts';

const MEMBER_IDS = ['ann', 'bob', 'cem', 'dan'];

test('a rebased list follows the edit for toggled members, and the current list for the others', () => {
  const list = fc.shuffledSubarray(MEMBER_IDS);
  holds(
    fc.property(list, list, list, (baseIds, editedIds, currentIds) => {
      const expectedIds = MEMBER_IDS.filter((id) => {
        const isToggled = baseIds.includes(id) !== editedIds.includes(id);
        return isToggled ? editedIds.includes(id) : currentIds.includes(id);
      });
      expect(rebaseList(baseIds, editedIds, currentIds).sort()).toEqual(expectedIds);
    }),
  );
});

test('a stored draft without baseLists keeps its list', () => {
  const draft = { student_ids: ['ann'] };
  expect(getEditedFields(draft, { student_ids: ['bob'] })).toEqual(draft);
});
