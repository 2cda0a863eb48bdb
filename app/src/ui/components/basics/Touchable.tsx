import { target } from '@yawstring/tokens';
import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a gloved thumb, and it shows the press. */
export function Touchable({ role = 'button', onPress, style, ...rest }: Props) {
  // react-native-web takes the space bar only on buttons; people expect it on every control.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      {...rest}
      {...(spaceBar as object)}
      role={role}
      onPress={() => void onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: target.least,
    minWidth: target.least,
    justifyContent: 'center',
    outlineOffset: -2,
  },
  pressed: { opacity: 0.6 },
});
