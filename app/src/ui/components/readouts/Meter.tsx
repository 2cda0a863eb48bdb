import { corner } from '@yawstring/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/theme.ts';

export function Meter({ share, label }: { share: number; label: string }) {
  const palette = usePalette();
  const percent = Math.round(100 * Math.min(1, share || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        { backgroundColor: palette.raised, borderColor: palette.line, borderWidth: palette.stroke },
      ]}
    >
      <LinearGradient
        colors={[palette.info, palette.go]}
        start={[0, 0]}
        end={[1, 0]}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 12, borderRadius: corner.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: corner.round },
});
