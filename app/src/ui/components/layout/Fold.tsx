import { useState, type ReactNode } from 'react';
import { Text } from '../basics/Text.tsx';
import { ListRow } from './ListRow.tsx';

interface Props {
  title: string;
  note?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A row of a panel that opens to show more rows. */
export function Fold({ title, note, leading, actions, startsOpen = false, children }: Props) {
  const [open, setOpen] = useState(startsOpen);
  return (
    <>
      <ListRow
        title={title}
        leading={leading}
        actions={actions}
        trailing={note !== undefined && <Text as="code">{note}</Text>}
        mark={open ? 'chevron-up' : 'chevron-down'}
        highlighted={open}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </>
  );
}
