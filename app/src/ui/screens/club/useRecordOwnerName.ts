import type { Member } from '@yawstring/contract';
import { useStore } from 'zustand';
import { useApp } from '../../state/app.ts';
import { useClub } from '../../state/records.ts';

/** Identifies a record in a header: by `member`'s name, or by its club if the user has several. */
export function useRecordOwnerName(member: Member): string | undefined {
  const { club, me } = useClub();
  const clubCount = useStore(
    useApp().account.store,
    ({ profile }) => profile?.memberships.length ?? 0,
  );
  if (member.id !== me.id) return member.display_name;
  return clubCount > 1 ? club.name : undefined;
}
