import { getCalendars, getLocales } from 'expo-localization';
import { readLocale } from '../../util/device/locale';

jest.mock('expo-localization');

test.each([
  [
    'en-US',
    { uses24hourClock: true, firstWeekday: 2 },
    { uses24HourClock: true, isDayFirst: false, weekStart: 1 },
  ],
  [
    'pt-BR',
    { uses24hourClock: false, firstWeekday: 1 },
    { uses24HourClock: false, isDayFirst: true, weekStart: 0 },
  ],
  ['en-US', {}, { uses24HourClock: false, isDayFirst: false, weekStart: 0 }],
  ['ja-JP', {}, { uses24HourClock: true, isDayFirst: false }],
  ['ar-EG-u-fw-mon', {}, { isDayFirst: true }],
])('%s with the settings %j gives %j', (languageTag, calendar, expected) => {
  getLocales.mockReturnValue([{ languageTag, regionCode: languageTag.slice(3, 5) }]);
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo', ...calendar }]);
  expect(readLocale()).toMatchObject({ zone: 'Asia/Tokyo', ...expected });
});
