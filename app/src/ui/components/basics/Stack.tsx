import { space } from '@yawstring/tokens';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { textWidth } from '../../theme/theme.ts';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Fills the free width of a row. The row wraps when less than this width is left. */
  grow?: number;
}

const getLayoutStyle = ({ gap = 'sm', grow }: Props): ViewStyle => ({
  gap: gap === 'none' ? 0 : space[gap],
  ...(grow !== undefined && {
    flexGrow: 1,
    // Yoga ignores flexBasis on a row's only child that both grows and shrinks, so the row would never wrap.
    flexShrink: grow === 0 ? 1 : 0,
    flexBasis: textWidth(grow),
    maxWidth: '100%',
  }),
});

export function Stack({ gap, grow, style, ...rest }: Props) {
  return <View {...rest} style={[getLayoutStyle({ gap, grow }), style]} />;
}

/** Side by side. It wraps unless told not to, because text can be twice its size. */
export function Inline({
  gap,
  grow,
  spread,
  noWrap,
  style,
  ...rest
}: Props & { spread?: boolean; noWrap?: boolean }) {
  return (
    <View
      {...rest}
      style={[
        styles.inline,
        !noWrap && styles.wrap,
        spread && styles.spread,
        getLayoutStyle({ gap, grow }),
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
