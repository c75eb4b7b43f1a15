import {darkPalette, lightPalette} from '../../theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_ROLES = ['textPrimary', 'textSecondary', 'primary', 'flagAbove', 'flagBelow', 'success', 'error', 'warning'];
const SURFACE_ROLES = ['background', 'surface', 'surfaceVariant', 'primaryContainer'];
const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap((textRole) => SURFACE_ROLES.map((surfaceRole) => [textRole, surfaceRole])),
  ['onPrimary', 'primary'],
  ['onSelectedContainer', 'selectedContainer'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
  ['success', 'successContainer'],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('gives all text a contrast of 4.5 in the %s palette', (tone, palette) => {
  const weakPairs = ROLE_PAIRS.filter(
    ([text, surface]) => getContrast(palette[text], palette[surface]) < MIN_TEXT_CONTRAST,
  );
  expect(weakPairs).toEqual([]);
});
