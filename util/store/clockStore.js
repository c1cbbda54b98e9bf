/** The current time and the device's zone and formats, as of the last `refreshClock` call. */
import { createStore } from 'zustand';
import { createDateFormat } from '../core/dateFormat';
import { getDay } from '../core/days';
import { getWallTimeAt } from '../core/zones';

export function createClockStore(readLocale) {
  function readClock(previous) {
    const now = Date.now();
    const locale = readLocale();
    const isSameFormat =
      previous?.uses24HourClock === locale.uses24HourClock &&
      previous.isDayFirst === locale.isDayFirst;
    return {
      ...locale,
      now,
      today: getDay(getWallTimeAt(now, locale.zone)),
      dateFormat: isSameFormat ? previous.dateFormat : createDateFormat(locale),
    };
  }

  return createStore((set) => ({ ...readClock(), refreshClock: () => set(readClock) }));
}
