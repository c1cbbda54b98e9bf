import { LegendList } from '@legendapp/list/react-native';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../context/ThemeContext';
import { CONTENT_COLUMN, MAX_FONT_SCALE, SIZE, SPACE } from '../../context/tokens';
import { useRowMetrics } from '../calendar/useRowMetrics';
import Text from '../ui/Text';
import ResultRow from './ResultRow';
import ResultToolbar from './ResultToolbar';

function createGroupRows(heading, occurrences) {
  const rows = occurrences.map((occurrence) => ({ occurrence }));
  return rows.length > 0 ? [{ heading }, ...rows] : [];
}

function ResultList({ results, query, onOpenOccurrence }) {
  const styles = useStyles();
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

  const getRowHeight = (row) => (row.heading ? SIZE.row : metrics.rowHeight + SPACE.sm);
  const renderRow = ({ item }) => (
    <View style={styles.column}>
      <View style={[styles.row, { height: getRowHeight(item) }]}>
        {item.heading ? (
          <Text
            role="heading"
            variant="section"
            maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
            style={styles.heading}
          >
            {item.heading}
          </Text>
        ) : (
          <ResultRow
            occurrence={item.occurrence}
            query={query}
            metrics={metrics}
            onPress={onOpenOccurrence}
          />
        )}
      </View>
    </View>
  );

  return (
    <>
      <ResultToolbar results={results} onSelectGroup={scrollToGroup} />
      <LegendList
        ref={listRef}
        testID="search-results"
        data={rows}
        extraData={metrics}
        keyExtractor={(row, index) => row.heading ?? String(index)}
        getFixedItemSize={getRowHeight}
        estimatedItemSize={metrics.rowHeight}
        renderItem={renderRow}
        recycleItems
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + SPACE.lg }}
        style={styles.list}
      />
    </>
  );
}

export default ResultList;

const useStyles = createStyleHook((palette) => ({
  list: { flex: 1 },
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACE.gutter },
  row: {
    justifyContent: 'center',
    borderBottomWidth: SIZE.hairline,
    borderBottomColor: palette.line,
  },
  heading: { marginTop: SPACE.sm },
}));
