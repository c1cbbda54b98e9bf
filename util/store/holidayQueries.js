/** TanStack Query options that fetch from the holiday service into the holiday store. */
import { QueryClient } from '@tanstack/react-query';
import { isCacheExpired } from '../core/holidays';

const QUERY_DEFAULTS = {
  gcTime: Infinity,
  // A numeric staleTime of 30 days would overflow setTimeout's 32-bit delay.
  staleTime: ({ state }) => (isCacheExpired(state.dataUpdatedAt, Date.now()) ? 0 : Infinity),
  retry: false,
};

export function createHolidayQueries(holidayStore, holidayService) {
  const { findYear, saveYear, saveCountryList } = holidayStore.getState();
  const queryClient = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });

  // Without this, a country that is removed and added again would count as already fetched.
  holidayStore.subscribe(({ countries }) => {
    queryClient.removeQueries({
      queryKey: ['holidays'],
      predicate: ({ queryKey }) =>
        !countries.some(({ countryCode }) => countryCode === queryKey[1]),
    });
  });

  return {
    queryClient,

    getYearOptions(countryCode, year) {
      const cached = findYear(countryCode, year);
      return {
        queryKey: ['holidays', countryCode, year],
        async queryFn() {
          const holidays = await holidayService.getHolidays(countryCode, year);
          await saveYear(countryCode, year, holidays);
          return holidays;
        },
        initialData: cached?.holidays,
        initialDataUpdatedAt: cached && Date.parse(cached.lastFetched),
        // Paging back to a failed year does not repeat its request.
        retryOnMount: false,
        refetchOnMount: ({ state }) => state.status !== 'error',
      };
    },

    getCountryListOptions() {
      const cached = holidayStore.getState().countryList;
      return {
        queryKey: ['countries'],
        async queryFn() {
          const countries = await holidayService.listCountries();
          await saveCountryList(countries);
          return countries;
        },
        initialData: cached?.countries,
        initialDataUpdatedAt: cached && Date.parse(cached.lastFetched),
      };
    },
  };
}
