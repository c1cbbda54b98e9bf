import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { memoize } from '../core/memoize';

// 22 November 2000, 13:00 UTC. Day, month and hour have distinct digits.
const SAMPLE_INSTANT = Date.UTC(2000, 10, 22, 13);

const readLanguageFormats = memoize((languageTag) => {
  const locale = `${languageTag.split('-u-')[0]}-u-ca-gregory-nu-latn`;
  const formatSample = (options) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }).format(SAMPLE_INSTANT);
  const date = formatSample({ day: 'numeric', month: 'numeric' });
  return {
    isDayFirst: date.indexOf('22') <= date.indexOf('11'),
    uses24HourClock: formatSample({ hour: 'numeric' }).includes('13'),
  };
});

/** Reads the device's current zone, region and formats. */
export function readLocale() {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  const languageFormats = readLanguageFormats(languageTag);
  // uses24hourClock and firstWeekday are null where the platform has no such setting.
  const startsOnSunday = firstWeekday ? firstWeekday === Weekday.SUNDAY : regionCode === 'US';
  return {
    zone: timeZone,
    regionCode,
    isDayFirst: languageFormats.isDayFirst,
    uses24HourClock: uses24hourClock ?? languageFormats.uses24HourClock,
    weekStart: startsOnSunday ? 0 : 1,
  };
}
