import { space } from '@yawstring/tokens';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { textWidth } from '../../theme/theme.ts';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the free room in a row, and asks for this much before the row wraps. */
  grow?: number;
}

const sizing = ({ gap = 'sm', grow }: Props) => ({
  gap: gap === 'none' ? 0 : space[gap],
  ...(grow !== undefined && { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(grow) }),
});

export function Stack({ gap, grow, style, ...rest }: Props) {
  return <View {...rest} style={[sizing({ gap, grow }), style]} />;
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
        sizing({ gap, grow }),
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
