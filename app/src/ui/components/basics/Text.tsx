import { typefaces, typeScale, type Ink, type TypeRole, type TypeStyle } from '@yawstring/tokens';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { textSize, usePalette } from '../../theme/theme.ts';
import { useAnnouncement } from './useAnnouncement.ts';

const toTextStyle = ({
  face,
  size,
  leading,
  tracking,
  upperCase,
  mostScale,
}: TypeStyle): TextStyle => ({
  // A browser would set letters that the font lacks in a serif face.
  fontFamily: Platform.OS === 'web' ? `${typefaces[face]}, sans-serif` : typefaces[face],
  fontSize: textSize(size, mostScale),
  lineHeight: textSize(leading, mostScale),
  letterSpacing: tracking,
  textTransform: upperCase ? 'uppercase' : undefined,
  // Disables the mono font's code ligatures. React Native rejects the value on phones.
  fontVariant: face === 'mono' && Platform.OS === 'web' ? ['no-contextual'] : undefined,
  flexShrink: 1,
  maxWidth: '100%',
});

export const typeStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([role, style]) => [role, toTextStyle(style)]),
  ) as Record<TypeRole, TextStyle>,
);

interface Props extends TextProps {
  as?: TypeRole;
  ink?: Ink | 'onAccent';
  align?: 'center' | 'right';
}

const SOFT_BY_DEFAULT: TypeRole[] = ['secondary', 'label', 'smallCode'];

export function Text({
  as = 'body',
  ink = SOFT_BY_DEFAULT.includes(as) ? 'softInk' : 'ink',
  align,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={(typeScale[as] as TypeStyle).mostScale}
      {...rest}
      style={[typeStyles[as], { color: usePalette()[ink], textAlign: align }, style]}
    />
  );
}

/** The message beside a field, which a screen reader speaks when it appears. */
export function FieldError({ children }: { children: string | undefined }) {
  useAnnouncement(children);
  return children ? (
    <Text as="option" ink="alert" role="alert">
      {children}
    </Text>
  ) : null;
}
