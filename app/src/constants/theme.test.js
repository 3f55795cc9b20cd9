import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { THEMES } from './theme';

extend([a11yPlugin]);

const TONE_NAMES = Object.keys(THEMES.light.tones);

/** Each text colour, with the backgrounds on which a component draws it. */
const BACKGROUNDS_BY_TEXT = {
  text: ['page', 'surface', 'neutral.tint', 'brand.tint', 'brand.strongTint'],
  textSecondary: ['page', 'surface', 'brand.tint', 'brand.strongTint'],
  placeholder: ['surface'],
  onFill: ['brandFill', 'dangerFill', 'wave'],
  inverseText: ['inverseSurface'],
  inverseAccent: ['inverseSurface'],
  ...Object.fromEntries(
    TONE_NAMES.map((tone) => [`${tone}.text`, ['page', 'surface', `${tone}.tint`]]),
  ),
  'brand.text': ['page', 'surface', 'brand.tint', 'neutral.tint'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT).flatMap(([textName, backgroundNames]) =>
  backgroundNames.map((backgroundName) => [textName, backgroundName]),
);

describe.each(Object.entries(THEMES))('the %s theme', (_themeName, { colors, tones }) => {
  function getColor(colorName) {
    const [tone, part] = colorName.split('.');
    return colors[colorName] ?? tones[tone][part];
  }

  it.each(COLOR_PAIRS)('has a contrast of 4.5:1 for %s on %s', (textName, backgroundName) => {
    expect(colord(getColor(textName)).contrast(getColor(backgroundName))).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
