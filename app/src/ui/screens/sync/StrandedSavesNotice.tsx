import { counted } from '@yawstring/format';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { countUnsent } from '../../../application/clubSpace.ts';
import { Notice } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';

/** For someone whose membership ended before this device had sent all their work. */
export function StrandedSavesNotice() {
  const { account, services } = useApp();
  const userId = useStore(account.store).profile?.user.id;
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (userId) void countUnsent(services, userId).then(setCount);
  }, [services, userId]);
  return (
    count > 0 && (
      <Notice
        ink="caution"
        title={`${counted(count, 'save')} did not reach your club`}
        text="You are no longer an active member. Your work stays on this device, and is sent if the training head takes you back."
      />
    )
  );
}
