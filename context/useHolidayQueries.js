import { onlineManager, useQueries } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { listHolidayYears } from '../util/core/holidays';
import { useSettingsStore, useStores, useViewStore } from './AppContext';

const subscribeToOnlineState = (listener) => onlineManager.subscribe(listener);

export function useIsOnline() {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/** Keeps the viewed years of `countries` fetched. Returns the years and the queries. */
export function useHolidayQueries(countries) {
  const { getYearOptions } = useStores().holidayQueries;
  const settings = useSettingsStore();
  const years = useViewStore(useShallow((state) => listHolidayYears(state.visibleMonth, settings)));
  const queries = useQueries({
    queries: countries.flatMap(({ countryCode }) =>
      years.map((year) => getYearOptions(countryCode, year)),
    ),
  });
  return { years, queries };
}
