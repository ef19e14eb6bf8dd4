import { NOTICE_STYLES } from '../../src/screens/notice/notice-styles';
import { PALETTES } from '../../src/ui/theme';

const AA_TEXT = 4.5;
const AA_GRAPHICS = 3;

const TEXT_ON = {
  ground: ['text', 'muted', 'accent', 'good', 'caution', 'danger'],
  surface: ['text', 'muted', 'accent', 'good', 'caution', 'danger'],
  fill: ['text', 'muted'],
  accent: ['onAccent'],
  danger: ['onAccent'],
  accentSoft: ['accent'],
  goodSoft: ['good', 'text', 'accent'],
  cautionSoft: ['caution', 'text', 'accent'],
  dangerSoft: ['danger', 'text', 'accent'],
  glass: ['onGlass'],
};

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(Object.entries(PALETTES))('the %s theme', (_name, colors) => {
  const pairs = Object.entries(TEXT_ON).flatMap(([ground, inks]) =>
    inks.map((ink) => [ink, ground]),
  );

  test.each(pairs)('%s text on %s meets AA', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(AA_TEXT);
  });

  test.each(['ground', 'surface'])('a field’s outline on %s meets AA', (ground) => {
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(AA_GRAPHICS);
  });
});

test.each(Object.entries(NOTICE_STYLES))(
  'a notice in the %s style meets AA',
  (_name, { ink, ground }) => {
    expect(contrast(ink, ground)).toBeGreaterThanOrEqual(AA_TEXT);
  },
);
