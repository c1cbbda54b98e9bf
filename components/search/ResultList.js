import { useLayoutEffect, useMemo, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../context/tokens';
import { useRowMetrics } from '../calendar/useRowMetrics';
import VirtualList from '../ui/VirtualList';
import ResultRow, { getResultRowHeight } from './ResultRow';
import ResultToolbar from './ResultToolbar';

function createGroupRows(heading, occurrences) {
  const rows = occurrences.map((occurrence) => ({ occurrence }));
  return rows.length > 0 ? [{ heading }, ...rows] : [];
}

function ResultList({ results, query, onOpenOccurrence }) {
  const metrics = useRowMetrics();
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef(null);
  const rows = useMemo(
    () => [
      ...createGroupRows('Upcoming', results.upcoming),
      ...createGroupRows('Past', results.past),
    ],
    [results],
  );

  useLayoutEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function scrollToGroup(heading) {
    const index = rows.findIndex((row) => row.heading === heading);
    listRef.current.scrollToIndex({ index, animated: false });
  }

  const renderRow = ({ item }) => (
    <ResultRow row={item} query={query} metrics={metrics} onPress={onOpenOccurrence} />
  );

  return (
    <>
      <ResultToolbar results={results} onSelectGroup={scrollToGroup} />
      <VirtualList
        ref={listRef}
        testID="search-results"
        data={rows}
        extraData={metrics}
        keyExtractor={(row, index) => row.heading ?? String(index)}
        getFixedItemSize={(row) => getResultRowHeight(row, metrics)}
        estimatedItemSize={metrics.rowHeight}
        renderItem={renderRow}
        contentContainerStyle={{ paddingBottom: bottom + SPACE.lg }}
      />
    </>
  );
}

export default ResultList;
