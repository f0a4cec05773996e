import { childColors, darkColors, entryKindColors, lightColors } from '../../styles';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['backgroundGradient', 'surface', 'surfaceDimmed', 'surfaceMuted'];
const TINTS = Object.values(entryKindColors).map(({ tint }) => tint);

/** Each text colour token, with the tokens that it is drawn on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, ...TINTS],
  textMuted: [...SURFACES, ...TINTS],
  link: [...SURFACES, 'primaryTint'],
  deposit: [...SURFACES, 'depositTint', 'primaryTint'],
  fee: [...SURFACES, 'feeTint', 'primaryTint'],
  redemption: [...SURFACES, 'redemptionTint', 'primaryTint'],
  surface: ['deposit', 'fee', 'redemption', 'link'],
  onPrimary: ['primary', 'primaryGradient', 'balanceGradient'],
  onInverse: ['inverseSurface'],
  inverseLink: ['inverseSurface'],
  onMedia: ['mediaBackground'],
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textToken, backgrounds]) =>
  backgrounds.map(backgroundToken => [textToken, backgroundToken])
);

// The formulas are WCAG 2's definitions of relative luminance and contrast ratio.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** `background` is a colour, or the stops of a gradient. */
function getLowestContrast(textColor, background) {
  return Math.min(...[background].flat().map(color => getContrast(textColor, color)));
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
    expect(getContrast(colors.onPrimary, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test('both themes define the same tokens', () => {
  expect(Object.keys(darkColors).sort()).toEqual(Object.keys(lightColors).sort());
});
