import type { Member } from '@yawstring/contract';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import { adding } from '../../../application/records/writes.ts';
import type { Option } from '../../components/index.ts';
import { useSpace } from '../../state/app.ts';
import type { ClubView } from '../../state/records.ts';
import { saveAtOnce } from '../../state/saving.ts';

/** Members to choose from, the likely ones first. */
export function listMemberOptions(
  { me }: ClubView,
  members: Member[],
  likelyIds: readonly string[] = [],
): Option<string>[] {
  const rank = ({ id }: Member) => Number(!likelyIds.includes(id));
  return [...members]
    .sort((a, b) => rank(a) - rank(b))
    .map(({ id, display_name }) => ({
      value: id,
      label: id === me.id ? `${display_name} (you)` : display_name,
    }));
}

/** Lets a list of people add the student whose name was searched for in vain. */
export function useAddingStudent(onAdded: (id: string) => unknown) {
  const space = useSpace();
  return {
    label: (name: string) => `Add “${name}” as a student`,
    async onAdd(name: string) {
      const id = space.device.newId();
      const student = adding('members', {
        id,
        display_name: name.slice(0, TEXT_LIMITS.name),
        roles: ['student'],
      });
      if (await saveAtOnce(space, [student], { text: `${name} added as a student` }))
        await onAdded(id);
    },
  };
}
