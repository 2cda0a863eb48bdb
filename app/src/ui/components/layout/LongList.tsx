import { space } from '@yawstring/tokens';
import type { ReactElement, ReactNode } from 'react';
import {
  FlatList,
  Platform,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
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

/** Drops a hidden list's scroll events, whose offset of 0 would unmount the rows that Back returns to. */
const renderScrollView = ({ onScroll, ...props }: ScrollViewProps) => (
  <ScrollView
    {...props}
    onScroll={(event) => {
      if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
    }}
  />
);

/** A virtualised list. It goes in a `fixed` frame. */
export function LongList<Item>({ items, keyOf, draw, above, below, onEndReached }: Props<Item>) {
  const { contentContainerStyle, ...scrollProps } = pageScrolling();
  return (
    <FlatList
      {...scrollProps}
      contentContainerStyle={[contentContainerStyle, Platform.OS === 'web' && styles.blockLayout]}
      renderScrollComponent={renderScrollView}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => draw(item, index)}
      initialNumToRender={12}
      // Small batches at the frame interval, so that each renders within one frame.
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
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
  // A CSS flex container lays out every row again when one row is added.
  blockLayout: { display: 'block' as ViewStyle['display'] },
});
