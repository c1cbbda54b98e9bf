import { useHolidayStore } from '../../context/AppContext';
import { useHolidayQueries } from '../../context/useHolidayQueries';

/** Runs the holiday queries in a leaf component, so that their state re-renders nothing else. */
function HolidayFetcher() {
  useHolidayQueries(useHolidayStore((state) => state.countries));
  return null;
}

export default HolidayFetcher;
