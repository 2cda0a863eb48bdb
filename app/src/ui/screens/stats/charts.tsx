import { corner, space, typeScale, type Ink } from '@yawstring/tokens';
import { StyleSheet, View } from 'react-native';
import { Inline, Text } from '../../components/index.ts';
import { usePalette } from '../../theme/theme.ts';

const COLUMN_HEIGHT = 120;
/** The number of digits that fit across the chart on a 320 px screen. */
const MAX_LABEL_DIGITS = 28;

export interface Slice {
  value: number;
  ink: Ink;
  /** Tells it from a neighbour of the same colour. */
  hollow?: boolean;
}

function useFill() {
  const palette = usePalette();
  return ({ ink, hollow }: Omit<Slice, 'value'>) => ({
    borderColor: palette[ink],
    backgroundColor: hollow ? undefined : palette[ink],
  });
}

/** A bar of slices, as long as their share of `whole`. The row's words carry its figures. */
export function SlicedBar({ slices, whole }: { slices: Slice[]; whole?: number }) {
  const fill = useFill();
  const sum = slices.reduce((total, { value }) => total + value, 0);
  return (
    <View aria-hidden style={[styles.bar, { width: `${(100 * sum) / (whole ?? sum)}%` }]}>
      {slices.map(
        (slice, index) =>
          slice.value > 0 && (
            <View key={index} style={[styles.slice, fill(slice), { flex: slice.value }]} />
          ),
      )}
    </View>
  );
}

export function Legend({ entries }: { entries: (Omit<Slice, 'value'> & { name: string })[] }) {
  const fill = useFill();
  return (
    <Inline gap="md">
      {entries.map((entry) => (
        <Inline key={entry.name} gap="xs" noWrap>
          <View style={[styles.slice, styles.key, fill(entry)]} />
          <Text as="secondary">{entry.name}</Text>
        </Inline>
      ))}
    </Inline>
  );
}

export function ColumnChart({ values, label }: { values: number[]; label: string }) {
  const { go, edge } = usePalette();
  const maxValue = Math.max(1, ...values);
  const hasValueLabels = values.length * String(maxValue).length <= MAX_LABEL_DIGITS;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.columns, { borderBottomColor: edge }]}
    >
      {values.map((value, index) => (
        <View key={index} style={styles.columnSlot}>
          {hasValueLabels && (
            <Text as="caption" ink="softInk" allowFontScaling={false} style={styles.valueLabel}>
              {value}
            </Text>
          )}
          <View
            style={[
              styles.column,
              { height: (COLUMN_HEIGHT * value) / maxValue, backgroundColor: go },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, minWidth: space.sm, marginTop: space.xs },
  slice: { height: 12, borderWidth: 2, borderRadius: 3 },
  key: { width: 12 },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: 1,
  },
  columnSlot: { flex: 1, alignItems: 'center', gap: 2 },
  // Fixed size, as the columns cannot widen. "Week by week" lists the values in scalable text.
  valueLabel: { fontSize: typeScale.caption.size, lineHeight: typeScale.caption.leading },
  column: {
    width: '75%',
    maxWidth: 56,
    borderTopLeftRadius: corner.card / 3,
    borderTopRightRadius: corner.card / 3,
  },
});
