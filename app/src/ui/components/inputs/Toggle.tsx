import { corner } from '@yawstring/tokens';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/theme.ts';
import { Icon, type IconName } from '../basics/Icon.tsx';
import { ListRow } from '../layout/ListRow.tsx';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  on: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => unknown;
}

/** A switch that the whole row works; the platform's own is too small for gloves. */
export function Toggle({ title, detail, icon, on, disabled, onChange }: Props) {
  const palette = usePalette();
  const track = {
    borderWidth: palette.stroke,
    borderColor: on ? palette.go : palette.edge,
    backgroundColor: on ? palette.go : undefined,
  };
  return (
    <ListRow
      role="switch"
      aria-checked={on}
      disabled={disabled}
      title={title}
      detail={detail}
      mark={null}
      leading={icon && <Icon name={icon} ink={disabled ? 'softInk' : 'go'} />}
      trailing={
        <View style={[styles.track, track, on && styles.on, disabled && styles.disabled]}>
          <View style={[styles.knob, { backgroundColor: on ? palette.onAccent : palette.ink }]} />
        </View>
      }
      onPress={() => onChange(!on)}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 56,
    height: 32,
    borderRadius: corner.round,
    justifyContent: 'center',
    paddingHorizontal: 3,
  },
  on: { alignItems: 'flex-end' },
  disabled: { opacity: 0.4 },
  knob: { width: 22, height: 22, borderRadius: corner.round },
});
