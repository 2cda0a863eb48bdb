import { palettes } from '@yawstring/tokens';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { usePalette } from './theme.ts';

/** Keeps the icons of the status bar and of Android's navigation bar readable on the palette. */
export function SystemBars() {
  const iconStyle = usePalette() === palettes.dark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
