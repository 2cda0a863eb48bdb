import { palettes, widths, type Palette } from '@yawstring/tokens';
import { createContext, use } from 'react';
import { PixelRatio, Platform, useWindowDimensions } from 'react-native';

export const PaletteContext = createContext(palettes.light);

export const usePalette = (): Palette => use(PaletteContext);

export const useIsDesk = (): boolean => useWindowDimensions().width >= widths.desk;

// A browser reports no font scale; its reader's text size reaches us through the root font size.
const inRem = (size: number) => `${size / 16}rem` as unknown as number;

/** A font size or line height. Phones scale these themselves. */
export const textSize = (size: number, mostScale?: number): number => {
  if (Platform.OS !== 'web') return size;
  return mostScale
    ? (`min(${inRem(size)}, ${size * mostScale}px)` as unknown as number)
    : inRem(size);
};

/** A width that grows with the reader's text size, so that rows wrap instead of squeezing. */
export const textWidth = (width: number): number =>
  Platform.OS === 'web' ? inRem(width) : width * PixelRatio.getFontScale();
