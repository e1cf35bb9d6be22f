import { AREAS } from '#core/patterns.js';
import { THEMES } from '#core/schemas/preferences.js';
import { createTheme } from './palettes.js';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

/** Relative luminance and contrast as WCAG 2 defines them. */
function luminance(rgb) {
  const [red, green, blue] = rgb
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, ground) {
  const [darker, lighter] = [luminance(ink), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const SURFACES = ['page', 'card'];
const GROUNDS = [...SURFACES, 'sunken', 'tint', ...AREAS.map((area) => `${area}Soft`)];

const TEXT_ON_GROUNDS = {
  text: [...GROUNDS, 'flowerSoft', 'heartSoft'],
  muted: GROUNDS,
  accentText: GROUNDS,
  accent: SURFACES,
  danger: SURFACES,
  success: SURFACES,
  page: ['text'],
  onAccent: ['accent', 'danger', ...AREAS],
  flower: [...SURFACES, 'flowerSoft'],
  heart: [...SURFACES, 'heartSoft'],
  ...Object.fromEntries(AREAS.map((area) => [area, [...SURFACES, `${area}Soft`]])),
};

function pairsUnder(minimum, inksOnGrounds, { colors, area }) {
  const tokens = { ...colors };
  for (const name of AREAS)
    Object.assign(tokens, { [name]: area[name].strong, [`${name}Soft`]: area[name].soft });
  return Object.entries(inksOnGrounds).flatMap(([ink, grounds]) =>
    grounds
      .filter((ground) => contrast(channels(tokens[ink]), channels(tokens[ground])) < minimum)
      .map((ground) => `${ink} on ${ground}`),
  );
}

test('the contrast formula gives the known figures', () => {
  expect(contrast(channels('#000000'), channels('#ffffff'))).toBeCloseTo(21);
  expect(contrast(channels('#767676'), channels('#ffffff'))).toBeCloseTo(4.54, 2);
});

describe.each(
  THEMES.flatMap((name) => [
    [name, 'light'],
    [name, 'dark'],
  ]),
)('%s in %s', (name, mode) => {
  const theme = createTheme(name, mode);

  test('text reaches a contrast of 4.5', () => {
    expect(pairsUnder(4.5, TEXT_ON_GROUNDS, theme)).toEqual([]);
  });

  test('the edges of controls reach 3', () => {
    expect(pairsUnder(3, { outline: SURFACES, accent: ['tint', 'border'] }, theme)).toEqual([]);
  });

  test('text on the scrim is readable over a white photo', () => {
    const [red, green, blue, alpha] = theme.colors.scrim.match(/[\d.]+/g).map(Number);
    const overWhite = [red, green, blue].map((value) => alpha * value + (1 - alpha) * 255);
    expect(contrast(channels(theme.colors.onScrim), overWhite)).toBeGreaterThanOrEqual(4.5);
  });
});
