import { space } from '@yawstring/tokens';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Stack } from '../basics/Stack.tsx';
import { pageScrolling } from './Frame.tsx';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  draw: (item: Item, index: number) => ReactElement;
  above?: ReactNode;
  below?: ReactNode;
  onEndReached?: () => void;
}

/** A list that draws only what is near the screen. It goes in a `fixed` frame. */
export function LongList<Item>({ items, keyOf, draw, above, below, onEndReached }: Props<Item>) {
  return (
    <FlatList
      {...pageScrolling()}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => draw(item, index)}
      initialNumToRender={12}
      maxToRenderPerBatch={6}
      windowSize={5}
      onEndReached={onEndReached}
      ListHeaderComponent={
        above ? (
          <Stack gap="md" style={styles.above}>
            {above}
          </Stack>
        ) : null
      }
      ListFooterComponent={
        <Stack gap="md" style={styles.below}>
          {below}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  above: { paddingBottom: space.md },
  below: { paddingTop: space.md },
});
