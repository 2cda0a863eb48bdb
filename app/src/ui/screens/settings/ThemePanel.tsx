import { corner, palettes } from '@yawstring/tokens';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ThemeChoice } from '../../../application/preferences.ts';
import { Icon, ListRow, Panel } from '../../components/index.ts';
import { useApp } from '../../state/app.ts';
import { usePalette } from '../../theme/theme.ts';

const { light, dark, contrast } = palettes;

const THEMES: { theme: ThemeChoice; title: string; detail: string; swatch: string[] }[] = [
  {
    theme: 'system',
    title: 'System',
    detail: 'Light or dark, as this device is set',
    swatch: [light.canvas, dark.canvas],
  },
  { theme: 'light', title: 'Light', detail: 'For daylight', swatch: [light.canvas, light.go] },
  {
    theme: 'dark',
    title: 'Dark',
    detail: 'For the hangar and the way home',
    swatch: [dark.canvas, dark.go],
  },
  {
    theme: 'contrast',
    title: 'High contrast',
    detail: 'For full sun',
    swatch: [contrast.canvas, contrast.ink],
  },
];

export function ThemePanel() {
  const { preferences } = useApp();
  const chosen = useStore(preferences.store).theme;
  const { edge } = usePalette();
  return (
    <Panel title="Theme">
      <View role="radiogroup" aria-label="Theme">
        {THEMES.map(({ theme, swatch, ...words }) => (
          <ListRow
            key={theme}
            {...words}
            role="radio"
            aria-checked={theme === chosen}
            mark={null}
            onPress={() => preferences.set({ theme })}
            trailing={
              <Icon
                name={theme === chosen ? 'check-circle' : 'circle'}
                ink={theme === chosen ? 'go' : 'softInk'}
              />
            }
            leading={
              <View style={[styles.swatch, { borderColor: edge }]}>
                {swatch.map((colour) => (
                  <View key={colour} style={{ flex: 1, backgroundColor: colour }} />
                ))}
              </View>
            }
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 32,
    height: 32,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: corner.round,
    overflow: 'hidden',
  },
});
