import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo } from 'react';
import { useCalendarStore, useClockStore, useToday } from '../../context/AppContext';
import { searchEvents } from '../../util/core/search';
import EmptyState from '../ui/EmptyState';
import ResultList from './ResultList';

function SearchResults({ query, onOpenOccurrence }) {
  const { zone } = useToday();
  const now = useClockStore((state) => state.now);
  const events = useCalendarStore((state) => state.events);
  const results = useMemo(
    () => searchEvents(events, { query, now, zone }),
    [events, now, query, zone],
  );

  if (query.trim() === '') {
    return (
      <EmptyState
        icon={CalendarSearch}
        title="Find any event"
        message="Search titles, locations and notes, past and future."
      />
    );
  }
  if (results.upcoming.length === 0 && results.past.length === 0) {
    return <EmptyState icon={SearchX} title="No matching events." message="Try a shorter word." />;
  }
  return <ResultList results={results} query={query} onOpenOccurrence={onOpenOccurrence} />;
}

export default memo(SearchResults);
