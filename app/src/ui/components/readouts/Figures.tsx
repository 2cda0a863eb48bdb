import { space } from '@yawstring/tokens';
import { StyleSheet, View } from 'react-native';
import { textWidth, usePalette } from '../../theme/theme.ts';
import { Text } from '../basics/Text.tsx';
import { useDivider } from '../layout/Panel.tsx';

export interface Figure {
  label: string;
  value: string | number;
}

/** A panel's instrument row: large numbers under small labels. */
export function Figures({ figures }: { figures: Figure[] }) {
  const { stroke, line } = usePalette();
  const divider = useDivider();
  // Equal halves keep the dividers of stacked two-figure rows aligned.
  const minWidth = figures.length === 2 ? '50%' : textWidth(88);
  return (
    <View style={[styles.grid, { marginLeft: -stroke }]}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={[
            styles.cell,
            divider,
            { minWidth, borderLeftWidth: stroke, borderLeftColor: line },
          ]}
        >
          <Text as="label">{label}</Text>
          <Text as="figure">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.md - 2,
  },
});
