import { PAGE_DAYS } from './agenda';
import { getMonthEndDay, getMonthStartDay, getYear, MS_PER_DAY, parseDay } from './days';
import { getGridRange } from './monthLayout';
import { compareText, foldQuery, foldText } from './textFolding';

const MAX_CACHE_AGE_MS = 30 * MS_PER_DAY;
const UK_NATIONS = ['GB-ENG', 'GB-NIR', 'GB-SCT', 'GB-WLS'];

// Common names that are neither the service's name nor the ISO code.
const COUNTRY_ALIASES = { GB: 'uk great britain', US: 'usa america', NL: 'holland' };

export function isCacheExpired(fetchedAtMs, nowMs) {
  return nowMs - fetchedAtMs > MAX_CACHE_AGE_MS;
}

/** Returns every year that the view of `month` touches, and the next. */
export function listHolidayYears(month, { defaultView, weekStart }) {
  const { fromDay, toDay } =
    defaultView === 'grid'
      ? getGridRange(month, weekStart)
      : { fromDay: getMonthStartDay(month) - PAGE_DAYS, toDay: getMonthEndDay(month) };
  const firstYear = getYear(fromDay);
  const lastYear = getYear(toDay) + 1;
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
}

/** Merges the rows of a country that share date and name, and marks UK-wide days as global. */
function mergeHolidays(holidayYears, countryCode) {
  const merged = new Map();
  const holidays = holidayYears
    .filter((holidayYear) => holidayYear.countryCode === countryCode)
    .flatMap((holidayYear) => holidayYear.holidays);
  for (const holiday of holidays) {
    const key = `${countryCode}/${holiday.date}/${holiday.name}`;
    const previous = merged.get(key) ?? holiday;
    const regions = [...new Set([...previous.regions, ...holiday.regions])];
    const isGlobal =
      previous.global || holiday.global || UK_NATIONS.every((nation) => regions.includes(nation));
    merged.set(key, { ...previous, key, regions, global: isGlobal });
  }
  return [...merged.values()];
}

/** Returns a Map from day to the holidays displayed on it, each with `key` and `countryName`. */
export function groupHolidaysByDay(countries, holidayYears) {
  const holidaysByDay = new Map();
  for (const { countryCode, name, region } of countries.filter(({ visible }) => visible)) {
    for (const holiday of mergeHolidays(holidayYears, countryCode)) {
      if (!holiday.global && !holiday.regions.includes(region)) continue;
      const day = parseDay(holiday.date);
      const others = holidaysByDay.get(day) ?? [];
      holidaysByDay.set(day, [...others, { ...holiday, countryName: name }]);
    }
  }
  return holidaysByDay;
}

export function listRegionCodes(holidayYears, countryCode) {
  const regional = mergeHolidays(holidayYears, countryCode).filter((holiday) => !holiday.global);
  return [...new Set(regional.flatMap(({ regions }) => regions))];
}

/** Sorts by name, after an exact match of the code and then the device's country. */
export function searchCountries(countries, query, deviceCountryCode) {
  const foldedQuery = foldQuery(query);
  const matchesQuery = ({ countryCode, name }) =>
    [name, countryCode, COUNTRY_ALIASES[countryCode] ?? ''].some((text) =>
      foldText(text).includes(foldedQuery),
    );
  const getRank = ({ countryCode }) => {
    if (foldText(countryCode) === foldedQuery) return 0;
    return countryCode === deviceCountryCode ? 1 : 2;
  };
  return countries
    .filter(matchesQuery)
    .sort((a, b) => getRank(a) - getRank(b) || compareText(a.name, b.name));
}
