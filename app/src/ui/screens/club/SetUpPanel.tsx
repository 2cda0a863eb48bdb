import type { Invite } from '@yawstring/contract';
import { Icon, ListRow, Panel } from '../../components/index.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useFetched } from '../../state/fetched.ts';
import { useClub, useRecords } from '../../state/records.ts';

/** What a new club has left to do. It goes once all is done. */
export function SetUpPanel() {
  const { club, aircraft, members, me } = useClub();
  const routes = useRoutes();
  const hasDay = useRecords((records) => records.months().length > 0);
  const invited = !!useFetched<{ invites: Invite[] }>('/invites').answer?.invites.length;
  const steps = [
    {
      title: 'Add aircraft',
      detail: 'Registration, type and seats',
      done: aircraft.length > 0,
      screen: 'Aircraft',
    },
    {
      title: 'Invite people',
      detail: 'By code, link, QR code or mail',
      done: invited || members.some(({ id, user_id }) => user_id && id !== me.id),
      screen: 'Invites',
    },
    {
      title: 'Check the syllabus',
      detail: 'One is ready to use or change',
      done: club.syllabus_checked,
      screen: 'Syllabus',
    },
    {
      title: 'Plan a day',
      detail: 'The programme, and who is coming',
      done: hasDay,
      screen: 'PlanDay',
    },
  ] as const;
  const doneCount = steps.filter(({ done }) => done).length;
  if (doneCount === steps.length) return null;
  return (
    <Panel title="Set up your club" note={`${doneCount} of ${steps.length} done`}>
      {steps.map(({ title, detail, done, screen }) => (
        <ListRow
          key={screen}
          title={title}
          detail={done ? 'Done' : detail}
          detailInk={done ? 'go' : undefined}
          leading={<Icon name={done ? 'check-circle' : 'circle'} ink={done ? 'go' : 'softInk'} />}
          onPress={() => routes.navigate(screen)}
        />
      ))}
    </Panel>
  );
}
