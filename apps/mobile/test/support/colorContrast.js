/** Returns red, green, blue and, if `hexColor` has one, alpha, each from 0 to 1. */
function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map(hexChannel => parseInt(hexChannel, 16) / 255);
}

function compositeLayers([topColor, ...lowerColors]) {
  const [red, green, blue, alpha = 1] = parseChannels(topColor);
  if (alpha === 1) return [red, green, blue];
  if (lowerColors.length === 0) throw new Error(`No opaque layer is below ${topColor}.`);

  const lowerChannels = compositeLayers(lowerColors);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + lowerChannels[index] * (1 - alpha)
  );
}

function getLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/**
 * @param {string} textColor `#RRGGBB` or `#RRGGBBAA`.
 * @param {string[]} backgroundLayers The colours below the text, topmost first.
 * @returns {number} The contrast ratio, as WCAG 2 defines it.
 */
export function getContrastRatio(textColor, backgroundLayers) {
  const luminances = [[textColor, ...backgroundLayers], backgroundLayers].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
