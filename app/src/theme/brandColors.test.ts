import { colord } from 'colord';
import fc from 'fast-check';

import { deriveBrandColors, MIN_TEXT_CONTRAST, WHITE } from './brandColors';
import { buildColors } from './colors';

const SCHEMES = ['light', 'dark'] as const;
const TONES = ['neutral', 'primary', 'success', 'warning', 'danger'] as const;

const hexColors = fc
  .integer({ min: 0, max: 0xffffff })
  .map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);

function checkBrandColors(assertColor: (brandColor: string | null) => void) {
  const examples: [string | null][] = [[null], ['#FFFFFF'], ['#000000'], ['#FFFF00'], ['#0000FF']];
  fc.assert(fc.property(fc.option(hexColors), assertColor), { seed: 1, numRuns: 300, examples });
}

function expectReadable(textColor: string, backgroundColor: string) {
  expect(colord(textColor).contrast(backgroundColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
}

describe.each(SCHEMES)('in the %s scheme', (scheme) => {
  test('text of every tone is readable on every background, for any brand colour', () => {
    checkBrandColors((brandColor) => {
      const colors = buildColors(scheme, deriveBrandColors(brandColor, scheme));
      for (const { text, tint } of TONES.map((tone) => colors[tone])) {
        for (const background of [tint, colors.surface, colors.background]) {
          expectReadable(text, background);
        }
      }
    });
  });

  test('white text is readable on the fill and the gradient, for any brand colour', () => {
    checkBrandColors((brandColor) => {
      const { fill, gradient } = deriveBrandColors(brandColor, scheme);
      [fill, ...gradient].forEach((background) => expectReadable(WHITE, background));
    });
  });
});

test('keeps a brand colour that is already readable', () => {
  expect(deriveBrandColors('#9f1239', 'light').fill).toBe('#9f1239');
});

test('keeps the hue of a brand colour that it darkens', () => {
  expect(colord(deriveBrandColors('#FFFF00', 'light').fill).hue()).toBe(60);
});
