import { corner, target } from '@yawstring/tokens';
import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '../../components/index.ts';
import { usePalette } from '../../theme/theme.ts';

export function MicrophoneButton({ live, onPress }: { live: boolean; onPress: () => unknown }) {
  const { alert, card, edge, stroke } = usePalette();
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
      <Icon name={live ? 'square' : 'mic'} ink={live ? 'onAccent' : 'ink'} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: target.main,
    height: target.main,
    borderRadius: corner.round,
    alignItems: 'center',
  },
});
