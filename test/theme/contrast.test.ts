import { skyColors, skyPalettes } from '../../src/theme/sky';
import { darkTheme, lightTheme } from '../../src/theme/themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getLuminance(hexColor: string) {
  const getLinearChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getLinearChannel(1) +
    0.7152 * getLinearChannel(3) +
    0.0722 * getLinearChannel(5)
  );
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  describe.each(['background', 'surface', 'surfaceVariant'] as const)(
    'on %s',
    background => {
      it.each([
        'onSurface',
        'onSurfaceVariant',
        'primary',
        'tertiary',
        'error',
      ] as const)('%s meets the text contrast minimum', foreground => {
        expect(
          getContrastRatio(colors[foreground], colors[background]),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      });

      it('outline meets the control contrast minimum', () => {
        expect(
          getContrastRatio(colors.outline, colors[background]),
        ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
      });
    },
  );

  it.each([
    ['onAccent', 'accent'],
    ['onPrimary', 'primary'],
    ['onPrimaryContainer', 'primaryContainer'],
    ['onSecondary', 'secondary'],
    ['onSecondaryContainer', 'secondaryContainer'],
    ['onTertiary', 'tertiary'],
    ['onTertiaryContainer', 'tertiaryContainer'],
    ['onError', 'error'],
    ['onErrorContainer', 'errorContainer'],
    ['inverseOnSurface', 'inverseSurface'],
    ['inversePrimary', 'inverseSurface'],
  ] as const)(
    '%s on %s meets the text contrast minimum',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

describe('sky', () => {
  it.each(Object.entries(skyPalettes))(
    'text on the %s near hill meets the contrast minimum',
    (_name, { nearHill }) => {
      expect(
        getContrastRatio(skyColors.onDark, nearHill),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(skyPalettes.day.gradient)(
    'text on the day gradient stop %s meets the contrast minimum',
    stopColor => {
      expect(
        getContrastRatio(lightTheme.colors.onSurface, stopColor),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
