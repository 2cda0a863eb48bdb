import { corner, space, target } from '@yawstring/tokens';
import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/theme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Inline } from './Stack.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  /** For screen readers, where the label alone does not say what it acts on. */
  spoken?: string;
  busy?: boolean;
}

interface Props extends Action {
  /** `main` is a screen's one chief action; `filled` is its smaller kin within a row. */
  look?: 'main' | 'filled' | 'outline' | 'danger';
}

export function Button({ label, onPress, icon, spoken, busy, look = 'outline' }: Props) {
  const palette = usePalette();
  const filled = look === 'main' || look === 'filled';
  const ink = filled ? 'onAccent' : look === 'danger' ? 'alert' : 'ink';
  const surface = filled
    ? { backgroundColor: palette.go }
    : {
        borderWidth: palette.stroke,
        borderColor: look === 'danger' ? palette.alert : palette.edge,
      };
  return (
    <Touchable
      onPress={onPress}
      aria-label={spoken}
      aria-busy={busy}
      style={[styles.button, look === 'main' && styles.main, surface]}
    >
      {busy ? (
        <ActivityIndicator color={palette[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} ink={ink} size={look === 'main' ? 22 : 18} />
      )}
      <Text as={look === 'main' ? 'button' : 'smallButton'} ink={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  outlined,
}: Action & { icon: IconName; outlined?: boolean }) {
  const palette = usePalette();
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      style={[styles.icon, outlined && { borderWidth: palette.stroke, borderColor: palette.edge }]}
    >
      <Icon name={icon} size={outlined ? 20 : 24} />
    </Touchable>
  );
}

/** Buttons that share a row's width. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Inline>
      {Children.map(children, (button) => button && <View style={styles.share}>{button}</View>)}
    </Inline>
  );
}

/** A lesser way on, set as text. */
export function TextButton({ label, onPress, spoken }: Action) {
  return (
    <Touchable onPress={onPress} aria-label={spoken}>
      <Text as="strong" ink="go" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    borderRadius: corner.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  main: { minHeight: target.main, paddingHorizontal: space.xl },
  share: { flexGrow: 1, maxWidth: '100%' },
  icon: { alignItems: 'center', borderRadius: corner.control },
});
