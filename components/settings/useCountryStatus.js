import { useHolidayStore, useToday } from '../../context/AppContext';
import { useHolidayQueries, useIsOnline } from '../../context/useHolidayQueries';
import { describeHolidayStatus } from '../../util/core/holidayStatus';

export function useCountryStatus(country) {
  const clock = useToday();
  const isOnline = useIsOnline();
  const holidayYears = useHolidayStore((state) => state.holidayYears);
  const { years, queries } = useHolidayQueries([country]);
  const isFetching = queries.some((query) => query.isFetching);
  const state = {
    cachedYears: holidayYears.filter(({ countryCode }) => countryCode === country.countryCode),
    viewedYears: years,
    isOnline,
    isFetching,
    hasFailed: queries.some((query) => query.isError),
  };

  return {
    ...describeHolidayStatus(state, clock),
    isFetching,
    canRefresh: isOnline && !isFetching,
    refreshHolidays: () => queries.forEach((query) => query.refetch()),
  };
}
