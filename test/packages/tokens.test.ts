import { palettes, typeScale } from '@yawstring/tokens';
import { expect, test } from 'vitest';
import { hex as contrast } from 'wcag-contrast';

const ACCENTS = ['go', 'caution', 'alert', 'info'];

test.each(Object.entries(palettes))('%s: text is at least 7:1 and edges 3:1', (_, palette) => {
  for (const ground of ['canvas', 'card', 'raised']) {
    for (const ink of ['ink', 'softInk', ...ACCENTS])
      expect(contrast(palette[ink], palette[ground]), `${ink} on ${ground}`).toBeGreaterThanOrEqual(
        7,
      );
    expect(contrast(palette.edge, palette[ground])).toBeGreaterThanOrEqual(3);
  }
  for (const accent of ACCENTS)
    expect(contrast(palette.onAccent, palette[accent])).toBeGreaterThanOrEqual(7);
});

test('no text is under 12', () => {
  expect(Math.min(...Object.values(typeScale).map(({ size }) => size))).toBe(12);
});
