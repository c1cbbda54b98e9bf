import { PALETTES } from '../../context/tokens';
import { getBarColors, getContrastRatio } from '../../util/core/barColors';
import { replaceEventColor, SWATCHES, usesColor } from '../../util/core/colors';
import { buildMondaySeries, NOW } from '../support/calendar';

test('getContrastRatio matches the WCAG value for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(PALETTES))('%s palette', (_, palette) => {
  test.each(SWATCHES)('$name bars have a contrast of 4.5', ({ hex }) => {
    for (const { backgroundColor, color } of Object.values(getBarColors(hex, palette))) {
      expect(getContrastRatio(backgroundColor, color)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(['ink', 'softInk', 'accent', 'holiday', 'danger'])(
    '%s text has a contrast of 4.5',
    (role) => {
      expect(getContrastRatio(palette[role], palette.paper)).toBeGreaterThanOrEqual(4.5);
      expect(getContrastRatio(palette[role], palette.panel)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

describe('a color that only an override has', () => {
  const exception = {
    originalStart: '2027-03-08T09:00',
    kind: 'modified',
    override: { colorId: 'work' },
  };
  const series = buildMondaySeries({}, { colorId: 'personal', exceptions: [exception] });

  test('is in use', () => {
    expect(usesColor(series, 'work')).toBe(true);
  });

  test.each([
    ['club', [{ ...exception, override: { colorId: 'club' } }]],
    ['personal', []],
  ])('is replaced by %s', (replacementId, expected) => {
    expect(
      replaceEventColor(series, { colorId: 'work', replacementId, now: NOW }).exceptions,
    ).toEqual(expected);
  });
});
