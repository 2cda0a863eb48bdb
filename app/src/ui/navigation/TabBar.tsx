import { corner, space, target, typeScale } from '@yawstring/tokens';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '../components/basics/Wordmark.tsx';
import { Icon, Text, Touchable } from '../components/index.ts';
import { useClub } from '../state/records.ts';
import { usePalette } from '../theme/theme.ts';
import type { TabName } from './routes.ts';
import { TABS, tabsFor } from './tabTable.ts';

interface Props {
  place: 'bottom' | 'side';
  current: string | undefined;
  onOpen: (tab: TabName) => void;
}

export function TabBar({ place, current, onOpen }: Props) {
  const { card, line, raised, stroke } = usePalette();
  const insets = useSafeAreaInsets();
  const side = place === 'side';
  const edge = side
    ? { borderRightWidth: stroke, paddingTop: insets.top + space.lg }
    : { borderTopWidth: stroke, paddingBottom: insets.bottom };
  return (
    <View
      role="navigation"
      style={[side && styles.side, { backgroundColor: card, borderColor: line }, edge]}
    >
      {side && <Wordmark />}
      <View role="tablist" style={side ? styles.sideTabs : styles.bottomTabs}>
        {tabsFor(useClub().me).map((name) => {
          const chosen = name === current;
          const ink = chosen ? 'go' : 'softInk';
          return (
            // VoiceOver does not announce the tab role.
            <Touchable
              key={name}
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={chosen}
              onPress={() => onOpen(name)}
              style={[
                side ? styles.sideTab : styles.bottomTab,
                chosen && { backgroundColor: raised },
              ]}
            >
              <Icon name={TABS[name].icon} ink={ink} />
              <Text
                as={side ? 'strong' : 'caption'}
                ink={ink}
                allowFontScaling={side}
                style={!side && styles.bottomLabel}
              >
                {TABS[name].label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  side: { minWidth: 220, paddingHorizontal: space.md, gap: space.xl },
  sideTabs: { gap: space.xs },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
  },
  bottomTabs: { flexDirection: 'row' },
  bottomTab: {
    // Sized by its label: five equal tabs are too narrow for "Flight days" at 320 px.
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.main,
    paddingVertical: space.sm,
  },
  // Five labels cannot grow and still fit a phone; the system's own tab bars keep their size too.
  bottomLabel: {
    fontSize: typeScale.caption.size,
    lineHeight: typeScale.caption.leading,
    textAlign: 'center',
    minWidth: target.main,
  },
});
