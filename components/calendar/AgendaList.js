import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { memo, useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useCalendarStore } from '../../context/AppContext';
import { createStyleHook } from '../../context/ThemeContext';
import { SIZE, SPACE } from '../../context/tokens';
import Banner from '../ui/Banner';
import EmptyState from '../ui/EmptyState';
import Text from '../ui/Text';
import { useLayoutSize } from '../ui/useLayoutSize';
import VirtualList from '../ui/VirtualList';
import AgendaRow, { getAgendaRowHeight } from './AgendaRow';
import { useAgendaWindow } from './useAgendaWindow';
import { useRowMetrics } from './useRowMetrics';

const EMPTY_HINT = 'No events yet — tap + to add one.';

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

function AgendaList({ onOpenOccurrence }) {
  const styles = useStyles();
  const metrics = useRowMetrics();
  const windowSize = useWindowDimensions();
  const [listSize, handleLayout] = useLayoutSize();
  const { rows, hasEnd, initialIndex, handleTopRowChange } = useAgendaWindow();
  const hasEvents = useCalendarStore((state) => state.events.length > 0);
  const isBlank = !hasEvents && !rows.some(({ holiday }) => holiday);

  const getRowHeight = useCallback((row) => getAgendaRowHeight(row, metrics), [metrics]);
  const renderRow = useCallback(
    ({ item }) => <AgendaRow row={item} metrics={metrics} onOpenOccurrence={onOpenOccurrence} />,
    [metrics, onOpenOccurrence],
  );

  // The footer fills the viewport, so that the last row can scroll to the top.
  const footer = hasEnd ? (
    <View style={{ height: (listSize ?? windowSize).height - getRowHeight(rows[rows.length - 1]) }}>
      {isBlank ? (
        <EmptyState icon={CalendarPlus} title={EMPTY_HINT} />
      ) : (
        <Text variant="secondary" tone="softInk" style={styles.endNote}>
          Nothing more planned
        </Text>
      )}
    </View>
  ) : null;

  return (
    <View style={styles.container}>
      {!hasEvents && !isBlank && <Banner isError={false} message={EMPTY_HINT} />}
      <VirtualList
        testID="agenda-list"
        data={rows}
        extraData={metrics}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        getFixedItemSize={getRowHeight}
        estimatedItemSize={metrics.rowHeight}
        renderItem={renderRow}
        // The offset keeps rounding from making the previous row, and its month, the top one.
        initialScrollIndex={{ index: initialIndex, viewPosition: 0, viewOffset: -SIZE.hairline }}
        onFirstVisibleItemChanged={handleTopRowChange}
        onLayout={handleLayout}
        ListFooterComponent={footer}
        maintainVisibleContentPosition
        showImmediately
        scrollsToTop={false}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

export default memo(AgendaList);

const useStyles = createStyleHook((palette) => ({
  container: { flex: 1, borderTopWidth: SIZE.hairline, borderTopColor: palette.line },
  endNote: { padding: SPACE.lg, textAlign: 'center' },
}));
