export type ThemeName = 'light' | 'dark' | 'contrast';

/** The colours that text may take. Each is at least 7:1 on canvas, card and raised. */
export type Ink = 'ink' | 'softInk' | 'go' | 'caution' | 'alert' | 'info';

export interface Palette extends Record<Ink, string> {
  canvas: string;
  card: string;
  raised: string;
  /** Dividers. */
  line: string;
  /** Outlines of controls, at least 3:1. */
  edge: string;
  /** Text on go, caution, alert and info. */
  onAccent: string;
  stroke: number;
}

export const palettes: Record<ThemeName, Palette> = {
  dark: {
    canvas: '#0D0F0E',
    card: '#161918',
    raised: '#1F2322',
    line: '#2E3432',
    edge: '#77807C',
    ink: '#F0F2F1',
    softInk: '#B4BCB8',
    go: '#3DDC82',
    caution: '#FFB340',
    alert: '#FF9488',
    info: '#6DBBFF',
    onAccent: '#06130B',
    stroke: 1,
  },
  light: {
    canvas: '#EAF0F5',
    card: '#FAFCFE',
    raised: '#E3EAF1',
    line: '#BCC9D6',
    edge: '#66788A',
    ink: '#0F1E2C',
    softInk: '#37485A',
    go: '#085730',
    caution: '#6E3E00',
    alert: '#921A11',
    info: '#124B85',
    onAccent: '#FFFFFF',
    stroke: 1.5,
  },
  contrast: {
    canvas: '#FFFFFF',
    card: '#FFFFFF',
    raised: '#EFEFEF',
    line: '#000000',
    edge: '#000000',
    ink: '#000000',
    softInk: '#1F1F1F',
    go: '#00421C',
    caution: '#552D00',
    alert: '#780000',
    info: '#00366E',
    onAccent: '#FFFFFF',
    stroke: 2,
  },
};

/** The same in every theme; a light always has its own shape and stands beside words. */
export const lightColours = { red: '#F0483A', amber: '#FFB000', green: '#1FB45A' } as const;
