import { corner, space } from '@yawstring/tokens';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Text } from '../../../components/index.ts';
import { textWidth, usePalette } from '../../../theme/theme.ts';
import { TOWN_DOT, type Mark } from './scene.ts';

export const keyOf = ({ kind, x, y }: Mark): string => `${kind} ${x} ${y}`;

/** Its middle is the place that it marks. Shapes, not only colours, tell the kinds apart. */
export function MapMark({ kind, label }: Pick<Mark, 'kind' | 'label'>) {
  const { card, ink, softInk, go, caution } = usePalette();
  if (label !== undefined)
    return (
      <View style={[styles.labelled, kind === 'town' && { paddingTop: textWidth(18) }]}>
        {kind === 'town' && <View style={[styles.dot, { backgroundColor: softInk }]} />}
        <Text
          as="caption"
          ink={kind === 'town' ? 'ink' : 'softInk'}
          numberOfLines={1}
          style={[styles.label, { backgroundColor: `${card}B3` }]}
        >
          {label}
        </Text>
      </View>
    );
  const outline = { stroke: card, strokeWidth: 1.5 };
  return (
    <Svg width={28} height={28} aria-hidden>
      {kind === 'home' && (
        <Circle cx={14} cy={14} r={12} fill="none" stroke={ink} strokeWidth={2} />
      )}
      {kind === 'landing' && (
        <Rect x={7} y={7} width={14} height={14} fill={caution} {...outline} />
      )}
      {kind === 'takeoff' && <Path d="M14 5L22 19H6Z" fill={go} {...outline} />}
    </Svg>
  );
}

const styles = StyleSheet.create({
  labelled: { alignItems: 'center', gap: 2 },
  dot: { width: TOWN_DOT, height: TOWN_DOT, borderRadius: corner.round },
  label: { paddingHorizontal: 2, borderRadius: space.xs },
});
