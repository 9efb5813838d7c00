import { describe, expect, test } from 'vitest';
import { PALETTES } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const TONES = ['action', 'child', 'parent', 'danger'];
const GROUNDS = ['page', 'card', 'field', ...TONES.map((tone) => `${tone}-tint`)];
const PAIRS = [
  ...GROUNDS.flatMap((ground) => [
    ['ink', ground, 4.5],
    ['muted', ground, 4.5],
  ]),
  ...TONES.flatMap((tone) =>
    ['page', 'card', `${tone}-tint`].map((ground) => [`${tone}-ink`, ground, 4.5]),
  ),
  ...[...TONES, 'night'].map((tone) => [`${tone}-on`, tone, 4.5]),
  ...['outline', 'action'].flatMap((control) => [
    [control, 'page', 3],
    [control, 'card', 3],
  ]),
];

describe.each(Object.entries(PALETTES))('the %s palette meets WCAG AA', (_scheme, palette) => {
  test.each(PAIRS)('%s on %s', (front, back, minimum) => {
    const ratio = luminance(palette[front]) / luminance(palette[back]);
    expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(minimum);
  });
});
