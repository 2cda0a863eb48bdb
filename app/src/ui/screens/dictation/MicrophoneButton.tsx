import { corner, target } from '@yawstring/tokens';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../components/index.ts';
import { usePalette } from '../../theme/theme.ts';

export function MicrophoneButton({ live, onPress }: { live: boolean; onPress: () => unknown }) {
  const { alert, card, edge, onAccent, stroke } = usePalette();
  return (
    <Touchable
      aria-label={live ? 'Stop dictating' : 'Dictate'}
      onPress={onPress}
      style={[
        styles.round,
        {
          borderWidth: stroke,
          borderColor: live ? alert : edge,
          backgroundColor: live ? alert : card,
        },
      ]}
    >
      {live ? (
        <View style={[styles.stop, { backgroundColor: onAccent }]} />
      ) : (
        <Icon name="mic" size={26} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stop: { width: 20, height: 20, borderRadius: 4 },
  round: {
    width: target.main,
    height: target.main,
    borderRadius: corner.round,
    alignItems: 'center',
  },
});
