import { matchesSearch } from '@yawstring/format';
import { useState } from 'react';
import {
  EmptyState,
  ListRow,
  LongList,
  Options,
  Panel,
  Pill,
  SearchField,
} from '../../components/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useClub } from '../../state/records.ts';
import { rolesText } from './roleNames.ts';

export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const { club, members } = useClub();
  const [group, setGroup] = useState<'Active' | 'Retired'>('Active');
  const [query, setQuery] = useState('');
  const groups = {
    Active: members.filter(({ active }) => active),
    Retired: members.filter(({ active }) => !active),
  };
  const shown = groups[group].filter(({ display_name, roles }) =>
    matchesSearch(`${display_name} ${rolesText(roles)}`, query),
  );
  return (
    <Screen
      title="Members"
      context={club.name}
      fixed
      action={{
        label: 'Add by name',
        icon: 'user-plus',
        onPress: () => navigation.navigate('AddMembers'),
      }}
    >
      <LongList
        items={shown}
        keyOf={({ id }) => id}
        above={
          <>
            <Options
              label="Show"
              value={group}
              onChoose={setGroup}
              options={(['Active', 'Retired'] as const).map((value) => ({
                value,
                label: `${value} ${groups[value].length}`,
              }))}
            />
            <SearchField label="Find a name or role" value={query} onChangeText={setQuery} />
          </>
        }
        draw={({ id, display_name, roles, user_id }, index) => (
          <Panel joinsAbove={index > 0} joinsBelow={index < shown.length - 1}>
            <ListRow
              title={display_name}
              detail={rolesText(roles)}
              trailing={!user_id && <Pill ink="softInk">No account</Pill>}
              onPress={() => navigation.navigate('Member', { memberId: id })}
            />
          </Panel>
        )}
        below={
          shown.length === 0 && (
            <EmptyState
              icon="users"
              title="Nobody here"
              text={
                query
                  ? 'Try another name.'
                  : 'Members who leave are retired, and keep their record.'
              }
            />
          )
        }
      />
    </Screen>
  );
}
