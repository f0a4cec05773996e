import { childColors, darkColors, entryKindColors, lightColors } from '../../styles';
import { getContrastRatio } from '../support/colorContrast';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = [
  'backgroundGradient',
  'backgroundEnd',
  'surface',
  'surfaceDimmed',
  'surfaceMuted',
];
const PRIMARY_SURFACES = ['primary', 'primaryGradient', 'balanceGradient'];
const TINTS = Object.values(entryKindColors).map(({ tint }) => tint);

/** Each text colour token, with the tokens that it is drawn on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, ...TINTS, 'primaryEdge'],
  textMuted: [...SURFACES, ...TINTS],
  link: [...SURFACES, 'primaryTint'],
  deposit: [...SURFACES, 'depositTint', 'primaryTint'],
  fee: [...SURFACES, 'feeTint', 'primaryTint'],
  redemption: [...SURFACES, 'redemptionTint', 'primaryTint'],
  surface: ['deposit', 'fee', 'redemption', 'link'],
  onPrimary: PRIMARY_SURFACES,
  onInverse: ['inverseSurface'],
  inverseLink: ['inverseSurface'],
  onMedia: ['mediaBackground'],
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textToken, backgrounds]) =>
  backgrounds.map(backgroundToken => [textToken, backgroundToken])
);

/** `background` is a colour, or the stops of a gradient. `overlays` lie between it and the text. */
function getLowestContrast(textColor, background, overlays = []) {
  const ratios = [background]
    .flat()
    .map(color => getContrastRatio(textColor, [...overlays, color]));
  return Math.min(...ratios);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s meets 4.5:1', (textToken, backgroundToken) => {
    const contrast = getLowestContrast(colors[textToken], colors[backgroundToken]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(childColors))('onPrimary on a %s avatar meets 4.5:1', (_name, color) => {
    expect(getLowestContrast(colors.onPrimary, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(PRIMARY_SURFACES)('onPrimary on primaryOverlay over %s meets 4.5:1', token => {
    const contrast = getLowestContrast(colors.onPrimary, colors[token], [colors.primaryOverlay]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('onMedia on mediaOverlay over a white photo meets 4.5:1', () => {
    const contrast = getLowestContrast(colors.onMedia, '#FFFFFF', [colors.mediaOverlay]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each([
  ['white', ['#FFFFFF'], 21],
  ['60% black over white', ['#00000099', '#FFFFFF'], 3.66],
])('getContrastRatio gives the WCAG ratio of black text on %s', (_, layers, expectedRatio) => {
  expect(getContrastRatio('#000000', layers)).toBeCloseTo(expectedRatio);
});

test('both themes define the same tokens', () => {
  expect(Object.keys(darkColors).sort()).toEqual(Object.keys(lightColors).sort());
});
