import { COLORS_BY_TONE } from '../../components/common/tones';
import { FORCE_COLORS } from '../../core/operation';
import { colors } from '../theme';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_TOKENS_BY_BACKGROUND = {
  surface: [
    'text',
    'textSecondary',
    'textPlaceholder',
    'primary',
    'actionText',
    'success',
    'danger',
  ],
  background: ['text', 'textSecondary', 'primary', 'danger'],
  tint: ['text', 'textSecondary'],
  navy: ['textOnDark', 'textSecondaryOnDark', 'successOnDark', 'target'],
  primary: ['textOnDark', 'textSecondaryOnDark', 'target'],
  primaryRaised: ['textOnDark', 'target'],
  action: ['textOnDark'],
  success: ['textOnDark'],
  danger: ['textOnDark'],
  frozen: ['textOnDark'],
  objectiveMarker: ['textOnDark'],
  dangerMarker: ['textOnDark'],
  target: ['navy'],
};

/** The relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('text contrast', () => {
  it.each([
    ...Object.entries(TEXT_TOKENS_BY_BACKGROUND).flatMap(([background, textTokens]) =>
      textTokens.map((text) => [`${text} on ${background}`, colors[text], colors[background]])
    ),
    ...Object.entries(COLORS_BY_TONE).map(([tone, { text, fill }]) => [
      `the ${tone} tone`,
      text,
      fill,
    ]),
    ...FORCE_COLORS.map(({ label, hex }) => [
      `white on the force color ${label}`,
      colors.textOnDark,
      hex,
    ]),
  ])('should reach 4.5:1 for %s', (_name, textColor, backgroundColor) => {
    expect(calculateContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO
    );
  });
});
