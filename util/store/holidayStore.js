/** The enabled countries, and the persistent cache of the holiday service's responses. */
import { createStore } from 'zustand';

const getYearKey = ({ countryCode, year }) => `holidays/${countryCode}/${year}`;

export function createHolidayStore(database) {
  const { runExclusive } = database;

  const readState = () => ({
    countries: database.readRecords('holidayCountries'),
    holidayYears: database.readTable('holidays'),
    countryList: database.readRecords('countryList')[0],
  });

  return createStore((set, get) => {
    const isEnabled = (code) => get().countries.some(({ countryCode }) => countryCode === code);
    const findYear = (countryCode, year) =>
      database.readRecords(getYearKey({ countryCode, year }))[0];

    async function commitRecords(recordsByKey) {
      await database.writeRecords(recordsByKey);
      set(readState());
    }

    return {
      ...readState(),
      findYear,

      addCountry: ({ countryCode, name }) =>
        runExclusive(async () => {
          if (isEnabled(countryCode)) return;
          const country = { countryCode, name, visible: true, region: null };
          await commitRecords({ holidayCountries: [...get().countries, country] });
        }),

      updateCountry: (countryCode, changes) =>
        runExclusive(() =>
          commitRecords({
            holidayCountries: get().countries.map((country) =>
              country.countryCode === countryCode ? { ...country, ...changes } : country,
            ),
          }),
        ),

      removeCountry: (countryCode) =>
        runExclusive(() => {
          const isRemoved = (record) => record.countryCode === countryCode;
          const yearKeys = get().holidayYears.filter(isRemoved).map(getYearKey);
          return commitRecords({
            holidayCountries: get().countries.filter((country) => !isRemoved(country)),
            ...Object.fromEntries(yearKeys.map((key) => [key, []])),
          });
        }),

      /** Ignores a response for a removed country, and an empty one for a year that has data. */
      saveYear: (countryCode, year, holidays) =>
        runExclusive(async () => {
          const hasCachedHolidays = findYear(countryCode, year)?.holidays.length > 0;
          if (!isEnabled(countryCode) || (holidays.length === 0 && hasCachedHolidays)) return;
          const record = { countryCode, year, holidays, lastFetched: new Date().toISOString() };
          await commitRecords({ [getYearKey(record)]: [record] });
        }),

      saveCountryList: (countries) =>
        runExclusive(() =>
          commitRecords({ countryList: [{ countries, lastFetched: new Date().toISOString() }] }),
        ),
    };
  });
}
