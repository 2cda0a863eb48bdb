import { corner, space, type Ink } from '@yawstring/tokens';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/theme.ts';
import { Text } from '../basics/Text.tsx';

export function Pill({ ink, children, filled }: { ink: Ink; children: string; filled?: boolean }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.pill,
        {
          borderColor: palette[ink],
          borderWidth: palette.stroke,
          backgroundColor: filled ? palette[ink] : palette.card,
        },
      ]}
    >
      <Text as="label" ink={filled ? 'onAccent' : ink}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderRadius: corner.round,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
