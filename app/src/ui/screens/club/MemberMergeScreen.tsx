import type { Member } from '@yawstring/contract';
import { logbookTotals } from '@yawstring/domain';
import { counted, getClubDate, shortDate } from '@yawstring/format';
import { useState } from 'react';
import { instructorShelves, pilotShelf } from '../../../application/records/shelves.ts';
import { editing } from '../../../application/records/writes.ts';
import { ListRow, Panel, Picker, Remark, Text } from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AbsentScreen, Screen } from '../../navigation/Screen.tsx';
import { useSpace } from '../../state/app.ts';
import { fieldProblems, useAttempt } from '../../state/attempts.ts';
import { useClub, useHasHistory, useShelves } from '../../state/records.ts';
import { saveForm } from '../../state/saving.ts';
import { rolesText } from './roleNames.ts';

const formatAccount = ({ email, roles }: Member) =>
  `${email ?? 'No account'} · ${rolesText(roles)}`;

/** Shows what distinguishes two records with the same name. */
function RecordRow({ member }: { member: Member }) {
  const { zone, today } = useClub();
  const hasHistory = useHasHistory();
  const flights = useShelves(pilotShelf(member.id, 'flights'), ...instructorShelves(member.id));
  const flightCountText =
    hasHistory && flights
      ? counted(logbookTotals(member.id, flights, member.earlier_experience).all.launches, 'flight')
      : 'Counting flights…';
  return (
    <ListRow title={member.display_name} detail={formatAccount(member)}>
      <Text as="secondary">
        {flightCountText} · added {shortDate(getClubDate(member.joined_at, zone), today)}
      </Text>
    </ListRow>
  );
}

export function MemberMergeScreen({ route, navigation }: ScreenProps<'MemberMerge'>) {
  const space = useSpace();
  const { club, members } = useClub();
  const [survivorId, setSurvivorId] = useState(route.params.survivorId);
  const attempt = useAttempt();
  const duplicate = members.find(({ id }) => id === route.params.memberId);
  if (!duplicate) return <AbsentScreen title="Merge records" />;

  const otherMembers = members.filter((member) => member !== duplicate);
  const survivor = otherMembers.find(({ id }) => id === survivorId);
  const mergeRecords = async () => {
    if (!survivor) return fieldProblems({ merged_into: 'Choose the other record.' });
    const write = editing('members', duplicate, { merged_into: survivor.id });
    const problems = await saveForm(space, [write], {
      text: `Merged into ${survivor.display_name}`,
    });
    if (problems.length === 0) navigation.popTo('Members');
    return problems;
  };

  return (
    <Screen
      title="Merge records"
      context={club.name}
      warnings={[survivor && 'This cannot be undone.']}
      failure={attempt.failureBeyond('merged_into')}
      action={{
        label: 'Merge records',
        icon: 'git-merge',
        busy: attempt.busy,
        onPress: () => attempt.run(mergeRecords),
      }}
    >
      <Panel title="This record goes">
        <RecordRow member={duplicate} />
        <Picker
          label="Same person as"
          searchLabel="Find a member"
          value={survivorId}
          onChoose={(id) => {
            setSurvivorId(id);
            attempt.clear();
          }}
          options={otherMembers.map((member) => ({
            value: member.id,
            label: member.display_name,
            detail: formatAccount(member),
          }))}
          error={attempt.errorAt('merged_into')}
        />
      </Panel>
      {survivor && (
        <Panel title="This record stays">
          <RecordRow member={survivor} />
          <Remark>
            It keeps its name, and gains the flights, grades, comments, roles and account of the
            record that goes.
            {duplicate.earlier_experience &&
              survivor.earlier_experience &&
              ' Both have earlier experience: the one with more launches stays.'}
          </Remark>
        </Panel>
      )}
    </Screen>
  );
}
