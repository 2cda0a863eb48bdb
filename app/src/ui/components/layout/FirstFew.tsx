import { useState, type ReactElement } from 'react';
import { ListRow } from './ListRow.tsx';

const MORE_AT_A_TIME = 50;

/** The first rows of a panel's list, and a row that brings more. */
export function FirstFew<Item>({
  items,
  count,
  draw,
}: {
  items: readonly Item[];
  count: number;
  draw: (item: Item) => ReactElement;
}) {
  const [shown, setShown] = useState(count);
  const more = Math.min(MORE_AT_A_TIME, items.length - shown);
  return (
    <>
      {items.slice(0, shown).map(draw)}
      {more > 0 && (
        <ListRow
          title={`Show ${more} more`}
          mark="chevron-down"
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </>
  );
}
