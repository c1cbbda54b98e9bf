import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useToday } from '../../context/AppContext';
import { SPACE } from '../../context/tokens';
import { createDayRows } from '../../util/core/agenda';
import { getRelativeDayName } from '../../util/core/dateFormat';
import { formatCount, joinParts } from '../../util/core/phrases';
import Button from '../ui/Button';
import Deferred from '../ui/Deferred';
import Sheet from '../ui/Sheet';
import EventEntry from './EventEntry';
import HolidayEntry from './HolidayEntry';
import { useDaySource } from './useDaySource';
import { useRowMetrics } from './useRowMetrics';

const MAX_LIST_HEIGHT_RATIO = 0.55;

function DaySheet({ sheet, day, onOpenOccurrence, onAddEvent }) {
  const { today, dateFormat } = useToday();
  const metrics = useRowMetrics();
  const daySource = useDaySource();
  const rows = useMemo(() => createDayRows(daySource.listDays(day, day)[0]), [day, daySource]);
  const eventCount = rows.filter(({ occurrence }) => occurrence).length;
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_RATIO;
  // A half-visible last row shows that the list scrolls.
  const visibleRowCount = Math.round(maxHeight / metrics.rowHeight) - 0.5;
  const height = Math.min(visibleRowCount, rows.length) * metrics.rowHeight;

  const { close: closeSheet } = sheet;
  const openOccurrence = useCallback(
    (occurrence) => closeSheet(() => onOpenOccurrence(occurrence)),
    [closeSheet, onOpenOccurrence],
  );
  const renderRow = ({ item }) =>
    item.holiday ? (
      // Claims the touch, which the sheet's swipe responder would keep from scrolling the list.
      <View onStartShouldSetResponder={() => true}>
        <HolidayEntry row={item} metrics={metrics} />
      </View>
    ) : (
      <EventEntry row={item} metrics={metrics} onOpenOccurrence={openOccurrence} />
    );

  return (
    <Sheet
      sheet={sheet}
      title={dateFormat.formatLongDateNear(day, today)}
      subtitle={joinParts([
        getRelativeDayName(day, today),
        eventCount > 0 ? formatCount(eventCount, 'event') : 'Nothing planned',
      ])}
      hasScrollingBody={rows.length > visibleRowCount - 1}
    >
      <View style={[styles.list, { height }]}>
        <Deferred>
          <FlatList
            data={rows}
            renderItem={renderRow}
            initialNumToRender={Math.ceil(visibleRowCount)}
            windowSize={3}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.rows}
          />
        </Deferred>
      </View>
      <Button
        variant="primary"
        icon={Plus}
        label="Add"
        style={styles.addButton}
        onPress={() => closeSheet(() => onAddEvent(day))}
      />
    </Sheet>
  );
}

export default DaySheet;

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  rows: { paddingHorizontal: SPACE.gutter },
  addButton: { marginTop: SPACE.md, marginHorizontal: SPACE.gutter },
});
