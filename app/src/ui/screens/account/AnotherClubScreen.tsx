import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useClub } from '../../state/records.ts';
import { useClubEntryForm } from './useClubEntryForm.tsx';

export function AnotherClubScreen({ route, navigation }: ScreenProps<'JoinClub'>) {
  const form = useClubEntryForm({
    title: 'Another club',
    linkedCode: route.params?.code,
    initialName: useClub().me.display_name,
    onCurrentClub: () => navigation.popToTop(),
  });
  return <Screen {...form} />;
}
