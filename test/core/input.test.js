import { DEFAULT_COLORS } from '../../util/core/colors';
import { parseTimeInput } from '../../util/core/typedInput';
import { normalizeUrl } from '../../util/core/urls';
import { validateColorName, validateDraft } from '../../util/core/validation';
import { buildDraft, buildWeeklyRule, DATE_FORMAT } from '../support/calendar';

describe('parseTimeInput', () => {
  test.each([
    ['09:00', ['9', '09', ' 9 am', '9h', '９']],
    ['09:30', ['930', '0930', '9:30', '9.30', '9 30', '9h30', '９：３０', '٩:٣٠']],
    ['21:30', ['21:30', '2130', '9:30 PM', '930p', '9:30\u202Fp.m.']],
    ['21:00', ['9pm', '21']],
    ['00:00', ['0', '12am']],
    ['12:00', ['12', '12pm']],
    ['01:30', ['130']],
  ])('reads %s from %j', (expected, inputs) => {
    const times = inputs.map((input) => DATE_FORMAT.formatTime(parseTimeInput(input).minuteOfDay));
    expect(times).toEqual(inputs.map(() => expected));
  });

  test.each([
    ['25', /Hours/],
    ['9:75', /Minutes/],
    ['13pm', /AM or PM/],
    ['9:3', /such as/],
    ['soon', /such as/],
  ])('rejects %j', (input, expected) => {
    expect(parseTimeInput(input).error).toMatch(expected);
  });
});

describe('normalizeUrl', () => {
  test.each([
    ['example.com', 'https://example.com'],
    ['example.com:8080/a', 'https://example.com:8080/a'],
    [' HTTPS://Example.com ', 'https://example.com'],
    ['http://example.com/A?b=C#d', 'http://example.com/A?b=C#d'],
    [
      'example.com/?next=https://example.org/@a',
      'https://example.com/?next=https://example.org/@a',
    ],
    ['localhost:3000', 'https://localhost:3000'],
    ['bücher.example', 'https://bücher.example'],
  ])('accepts %j', (input, expected) => {
    expect(normalizeUrl(input)).toBe(expected);
  });

  test.each([
    'mailto:a@b.c',
    'javascript:x',
    'javascript:1',
    'ftp://x',
    'two words',
    'tel:12345',
    'a@b.c',
    'https://',
    'https//example.com',
    'example.com:99999',
    'a..b',
  ])('rejects %j', (input) => {
    expect(normalizeUrl(input)).toBeNull();
  });
});

describe('validateDraft', () => {
  const getErrors = (fields) => validateDraft(buildDraft(fields), { isSubmitted: true });

  test('a blank title is required', () => {
    expect(getErrors({ title: '  ' }).title).toBe('Enter a title.');
  });

  test.each([
    ['title', 200],
    ['location', 300],
    ['notes', 10_000],
  ])('%s is limited to %i characters', (field, maxLength) => {
    expect(getErrors({ [field]: ` ${'x'.repeat(maxLength)} ` })[field]).toBeNull();
    expect(getErrors({ [field]: 'x'.repeat(maxLength + 1) })[field]).toMatch(
      /^Too long by 1 character /,
    );
  });

  test('an emoji counts as one character', () => {
    expect(getErrors({ title: '🎂'.repeat(200) }).title).toBeNull();
  });

  test('the end must not precede the start', () => {
    expect(getErrors({ end: buildDraft().start - 1 }).end).toMatch(/before the start/);
  });

  test('a rule without occurrences is rejected', () => {
    expect(getErrors({ rule: buildWeeklyRule([1], { until: '2027-01-10' }) }).rule).toMatch(
      /ends before/,
    );
  });
});

test.each([
  [' ', 'Enter a name.'],
  [' work ', 'There is already a color named “Work”.'],
  ['x'.repeat(31), 'Too long by 1 character (max 30).'],
  ['Family', null],
])('validateColorName(%j)', (name, expected) => {
  expect(validateColorName(name, DEFAULT_COLORS)).toBe(expected);
});
