import { getTopicSky } from '../../src/components/illustrations/topicPalettes';
import { TOPICS } from '../../src/domain/topics';
import { ACCENTS, DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

const MIN_CONTRAST_RATIO = 4.5;
const PAGE_ROLES = ['background', 'surface', 'exerciseGradient'];
const TINT_ROLES = ACCENTS.map((accent) => `${accent}Tint`);

/** Maps each text role to the roles that it is drawn on. */
const BACKGROUND_ROLES = {
  text: [...PAGE_ROLES, ...TINT_ROLES, 'border', 'highlight'],
  textSecondary: [...PAGE_ROLES, ...TINT_ROLES, 'border'],
  ...Object.fromEntries(ACCENTS.map((accent) => [accent, [...PAGE_ROLES, `${accent}Tint`]])),
  onPrimary: ['primary', ...ACCENTS],
  onHeader: ['headerGradient', 'breathingGradient', 'crisisBackground'],
  onMood: ['moods'],
  onToast: ['toast'],
  toastAction: ['toast'],
  onUserBubble: ['userBubble'],
  onCrisis: ['crisisBackground', 'crisisCard'],
  onCrisisSecondary: ['crisisBackground', 'crisisCard'],
  onCrisisHighlight: ['crisisHighlight'],
  onCrisisHighlightSecondary: ['crisisHighlight'],
};

function parseHex(color) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function blendOver(rgbaColor, backgroundChannels) {
  const [red, green, blue, alpha] = rgbaColor.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backgroundChannels[index] * (1 - alpha),
  );
}

// Relative luminance as WCAG 2.2 defines it.
function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestRatio(textColor, backgrounds) {
  const textLuminance = getLuminance(parseHex(textColor)) + 0.05;
  const ratios = backgrounds.map((channels) => textLuminance / (getLuminance(channels) + 0.05));
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (themeName, colors) => {
  const pairs = Object.entries(BACKGROUND_ROLES).flatMap(([textRole, backgroundRoles]) =>
    backgroundRoles.map((backgroundRole) => [textRole, backgroundRole]),
  );
  const topicSkies = TOPICS.flatMap((topic) => getTopicSky(topic, themeName === 'dark'));

  test.each(pairs)('%s on %s reaches 4.5:1', (textRole, backgroundRole) => {
    const backgrounds = [colors[backgroundRole]].flat().map(parseHex);
    expect(getLowestRatio(colors[textRole], backgrounds)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  test('onHeader on each topic sky reaches 4.5:1', () => {
    const backgrounds = topicSkies.map(parseHex);
    expect(getLowestRatio(colors.onHeader, backgrounds)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test('onHeader on a translucent header control reaches 4.5:1', () => {
    const backgrounds = [...colors.headerGradient, colors.crisisBackground].map((color) =>
      blendOver(colors.headerControl, parseHex(color)),
    );
    expect(getLowestRatio(colors.onHeader, backgrounds)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
