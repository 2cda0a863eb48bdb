export const typefaces = {
  display: 'BebasNeue_400Regular',
  text: 'Archivo_400Regular',
  strong: 'Archivo_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export interface TypeStyle {
  face: keyof typeof typefaces;
  size: number;
  leading: number;
  tracking?: number;
  upperCase?: boolean;
  /** How far it follows the reader's text size. What is large already grows less, as in the system's own apps. */
  mostScale?: number;
}

export const typeScale = {
  hero: { face: 'display', size: 56, leading: 60, tracking: 1.5, mostScale: 1.2 },
  title: { face: 'display', size: 32, leading: 36, tracking: 1, mostScale: 1.3 },
  button: { face: 'display', size: 24, leading: 28, tracking: 2, mostScale: 1.5 },
  smallButton: { face: 'display', size: 20, leading: 24, tracking: 1, mostScale: 1.7 },
  body: { face: 'text', size: 16, leading: 22 },
  strong: { face: 'strong', size: 16, leading: 22 },
  secondary: { face: 'text', size: 14, leading: 20 },
  option: { face: 'strong', size: 14, leading: 20 },
  caption: { face: 'strong', size: 12, leading: 16 },
  figure: { face: 'mono', size: 26, leading: 32, mostScale: 1.5 },
  code: { face: 'mono', size: 16, leading: 22 },
  smallCode: { face: 'mono', size: 14, leading: 20 },
  label: { face: 'mono', size: 12, leading: 16, tracking: 1, upperCase: true },
} as const satisfies Record<string, TypeStyle>;

export type TypeRole = keyof typeof typeScale;
