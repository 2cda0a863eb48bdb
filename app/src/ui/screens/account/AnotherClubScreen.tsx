import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useClub } from '../../state/records.ts';
import { useClubEntryForm } from './useClubEntryForm.tsx';

export function AnotherClubScreen({ route }: ScreenProps<'JoinClub'>) {
  const form = useClubEntryForm({ code: route.params?.code, name: useClub().me.display_name });
  return <Screen {...form} title="Another club" />;
}
