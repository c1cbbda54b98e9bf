import { formatElapsedDays } from './dateFormat';
import { formatList, joinParts } from './phrases';

export const OFFLINE_MESSAGE = 'Holidays unavailable offline';

function describeMissingData(cachedYears, viewedYears) {
  const emptyYears = cachedYears.filter(({ holidays }) => holidays.length === 0);
  if (emptyYears.length === 0) return null;
  if (emptyYears.length === cachedYears.length) return 'No holiday data';
  const years = viewedYears.filter((viewed) => emptyYears.some(({ year }) => year === viewed));
  return years.length > 0 ? `No data for ${formatList(years)}` : null;
}

/**
 * Describes the cache of one country: a neutral `summary`, and `failure` if Retry applies.
 *
 * @param {object} state
 * @param {import('./records').HolidayYear[]} state.cachedYears
 * @param {number[]} state.viewedYears
 * @param {{today: number, zone: string, dateFormat: object}} clock
 */
export function describeHolidayStatus(state, clock) {
  const { cachedYears, viewedYears, isOnline, isFetching, hasFailed } = state;
  const fetchTimes = cachedYears.map(({ lastFetched }) => Date.parse(lastFetched));
  const fetched =
    fetchTimes.length > 0 && `Fetched ${formatElapsedDays(Math.max(...fetchTimes), clock)}`;

  if (!isOnline) return { summary: fetched ? joinParts([fetched, 'Offline']) : OFFLINE_MESSAGE };
  if (isFetching) return { summary: 'Fetching…' };
  if (hasFailed) {
    return fetched ? { summary: fetched, failure: 'Refresh failed' } : { failure: 'Fetch failed' };
  }
  return { summary: joinParts([fetched, describeMissingData(cachedYears, viewedYears)]) };
}
