import type { LightColour } from '@yawstring/contract';
import { capitalised } from '@yawstring/format';
import { corner, lightColours, type Ink } from '@yawstring/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/theme.ts';

export const LIGHT_INKS: Record<LightColour, Ink> = { red: 'alert', amber: 'caution', green: 'go' };

const SIZE = 32;

// Octagon, triangle and circle: the shape tells what the colour does.
const SHAPES: Record<LightColour, string> = {
  red: 'M10 2h12l8 8v12l-8 8H10l-8-8V10z',
  amber: 'M16 2l15 27H1z',
  green: 'M16 2a14 14 0 1 0 0 28a14 14 0 1 0 0-28z',
};

export function Light({ colour }: { colour: LightColour }) {
  return (
    <View accessible role="img" aria-label={capitalised(colour)}>
      <Svg width={SIZE} height={SIZE}>
        <Path
          d={SHAPES[colour]}
          fill={lightColours[colour]}
          stroke={usePalette().ink}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <LinearGradient
        colors={['#FFFFFF66', '#FFFFFF00']}
        style={[styles.gleam, colour === 'amber' && styles.gleamInTriangle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gleam: {
    position: 'absolute',
    top: 5,
    left: 6,
    width: 20,
    height: 18,
    borderRadius: corner.round,
  },
  gleamInTriangle: { top: 12, left: 11, width: 10, height: 12 },
});
