import { useMemo } from 'react';
import { useCalendarStore, useHolidayStore, useToday } from '../../context/AppContext';
import { createDaySource } from '../../util/core/daySource';
import { groupHolidaysByDay } from '../../util/core/holidays';

/** Expands days for the grid, the list and the Day sheet. Its identity changes with the data. */
export function useDaySource() {
  const { zone } = useToday();
  const events = useCalendarStore((state) => state.events);
  const countries = useHolidayStore((state) => state.countries);
  const holidayYears = useHolidayStore((state) => state.holidayYears);
  const holidaysByDay = useMemo(
    () => groupHolidaysByDay(countries, holidayYears),
    [countries, holidayYears],
  );
  return useMemo(
    () => createDaySource({ events, holidaysByDay, zone }),
    [events, holidaysByDay, zone],
  );
}
