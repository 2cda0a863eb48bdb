import type { Member } from '@yawstring/contract';
import { compareText } from '@yawstring/domain';
import { folded } from '@yawstring/format';
import { useMemo } from 'react';
import { Notice } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useClub } from '../../state/records.ts';

const MAX_NOTICE_COUNT = 3;

/** Pairs each active member with the oldest record of the same name, newest member first. */
function findDuplicates(members: Member[]): { duplicate: Member; original: Member }[] {
  const originalsByName = new Map<string, Member>();
  const pairs = [];
  for (const member of [...members].sort((a, b) => compareText(a.joined_at, b.joined_at))) {
    const name = folded(member.display_name);
    const original = originalsByName.get(name);
    // Two records that both have an account cannot be merged.
    const canMerge = !(original?.user_id && member.user_id);
    if (!original) originalsByName.set(name, member);
    else if (member.active && canMerge) pairs.unshift({ duplicate: member, original });
  }
  return pairs;
}

export function MemberDuplicateNotices() {
  const { members } = useClub();
  const routes = useRoutes();
  const pairs = useMemo(() => findDuplicates(members), [members]);
  return pairs.slice(0, MAX_NOTICE_COUNT).map(({ duplicate, original }) => (
    <Notice
      key={duplicate.id}
      ink="caution"
      title={`Two members are called ${original.display_name}`}
      text="If they are one person, merge the records. If not, change one name."
      action={{
        label: 'Compare',
        spoken: `Compare the records of ${original.display_name}`,
        onPress: () =>
          routes.navigate('MemberMerge', { memberId: duplicate.id, survivorId: original.id }),
      }}
    />
  ));
}
