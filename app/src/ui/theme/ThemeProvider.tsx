import { palettes } from '@yawstring/tokens';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../state/app.ts';
import { SystemBars } from './SystemBars.tsx';
import { PaletteContext } from './theme.ts';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const choice = useStore(useApp().preferences.store, (values) => values.theme);
  const systemIsDark = useColorScheme() === 'dark';
  const scheme = (choice === 'system' ? systemIsDark : choice === 'dark') ? 'dark' : 'light';
  const palette = palettes[choice === 'system' ? scheme : choice];

  // The keyboard, the scroll bars and native dialogs follow the chosen theme too.
  useEffect(() => {
    void setBackgroundColorAsync(palette.canvas);
    if (Platform.OS !== 'web')
      return Appearance.setColorScheme(choice === 'system' ? 'unspecified' : scheme);
    document.documentElement.style.colorScheme = scheme;
    document.querySelector('meta[name=theme-color]')?.setAttribute('content', palette.canvas);
  }, [choice, scheme, palette]);

  return (
    <PaletteContext value={palette}>
      <SystemBars />
      {children}
    </PaletteContext>
  );
}
