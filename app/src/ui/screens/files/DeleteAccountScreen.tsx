import { useState, type ComponentType } from 'react';
import { useStore } from 'zustand';
import { Declined } from '../../../application/backend.ts';
import { deleteAccount } from '../../../application/files/deleteAccount.ts';
import {
  Button,
  FieldError,
  ListRow,
  Panel,
  toggleItem,
  Toggle,
  type FrameProps,
} from '../../components/index.ts';
import { Screen } from '../../navigation/Screen.tsx';
import { useApp } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';
import { OwnDataRow } from './YourDataRows.tsx';

/** `Framed` differs for someone who has no club, and so none of a club's screens. */
export function DeleteAccountForm({
  Framed,
  ...way
}: { Framed: ComponentType<FrameProps> } & Pick<FrameProps, 'onBack'>) {
  const { account, services } = useApp();
  const { profile } = useStore(account.store);
  const attempt = useAttempt();
  const [isSure, setSure] = useState(false);
  // The server names each club in which this is the only account.
  const [loneClubIds, setLoneClubIds] = useState<(string | undefined)[]>([]);
  const [erasedIds, setErasedIds] = useState<string[]>([]);
  const loneClubs = profile?.memberships.filter(({ club }) => loneClubIds.includes(club.id));

  const submit = async () => {
    if (!isSure) throw new Error('Switch on “I understand” first.');
    await deleteAccount(account, services, erasedIds).catch((error: unknown) => {
      if (error instanceof Declined && error.code === 'only_account')
        setLoneClubIds([...loneClubIds, error.field]);
      throw error;
    });
  };

  return (
    <Framed {...way} title="Delete account" context={profile?.user.email}>
      <Panel title="What happens">
        <ListRow
          icon="user-x"
          title="Your sign-in goes"
          detail="Your e-mail address and password are erased, and every device is signed out."
        />
        <ListRow
          icon="book"
          title="Your training record stays"
          detail="A club keeps your name, flights, grades and comments, as a member without an account. It can hand them back with a new invite."
        />
        <OwnDataRow />
      </Panel>
      <Panel>
        <Toggle
          title="I understand"
          detail="This cannot be undone."
          on={isSure}
          onChange={(on) => {
            setSure(on);
            attempt.clear();
          }}
        />
        {loneClubs?.map(({ club }) => (
          <Toggle
            key={club.id}
            title={`Erase ${club.name} too`}
            detail="All its members, flights and grades go for good."
            on={erasedIds.includes(club.id)}
            onChange={() => {
              setErasedIds(toggleItem(erasedIds, club.id));
              attempt.clear();
            }}
          />
        ))}
      </Panel>
      <FieldError>{attempt.problems[0]?.message}</FieldError>
      <Button
        look="danger"
        icon="trash-2"
        label="Delete my account"
        busy={attempt.busy}
        onPress={() => attempt.run(submit)}
      />
    </Framed>
  );
}

export function DeleteAccountScreen() {
  return <DeleteAccountForm Framed={Screen} />;
}
