import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { useToday } from '../../context/AppContext';
import { createStyleHook } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, SPACE, TYPE } from '../../context/tokens';
import { getDayOfMonth } from '../../util/core/days';
import { joinParts } from '../../util/core/phrases';
import Text from '../ui/Text';
import { getLaneTop } from './gridMetrics';
import TodayRing from './TodayRing';

const ACCESSIBILITY_ACTIONS = [{ name: 'addEvent', label: 'Add event' }];

function getNumberTone({ isToday, isHoliday, isInMonth }) {
  if (isToday) return 'accent';
  if (isHoliday) return 'holiday';
  return isInMonth ? 'ink' : 'softInk';
}

/** The content props are primitives, so that a change to another day does not re-render the cell. */
function DayCell({
  day,
  isInMonth,
  titleList,
  holidayLabel,
  holidayLaneCount,
  hiddenCount,
  overflowLane,
  metrics,
  onOpenDay,
  onAddEvent,
}) {
  const styles = useStyles();
  const { today, dateFormat } = useToday();
  const isToday = day === today;
  const nameParts = [dateFormat.formatFullDate(day), isToday && 'Today', holidayLabel, titleList];
  const labelProps = { variant: metrics.barVariant, maxFontSizeMultiplier: MAX_FONT_SCALE.grid };
  const getLaneStyle = (lane) => [styles.laneLabel, { top: getLaneTop(metrics, lane) }];

  return (
    <Pressable
      role="button"
      aria-label={joinParts(nameParts, ', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onAddEvent(day)}
      onPress={() => onOpenDay(day)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View style={[styles.header, { height: metrics.headerHeight }]}>
        <TodayRing isToday={isToday} size={metrics.numberSize}>
          <Text
            variant={metrics.numberVariant}
            tone={getNumberTone({ isToday, isHoliday: holidayLabel !== '', isInMonth })}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            style={[!isInMonth && styles.outsideNumber, isToday && styles.todayNumber]}
          >
            {getDayOfMonth(day)}
          </Text>
        </TodayRing>
        {hiddenCount > 0 && (
          <Text
            {...labelProps}
            tone="softInk"
            style={overflowLane !== null && getLaneStyle(overflowLane)}
          >
            {`+${hiddenCount}`}
          </Text>
        )}
      </View>
      {holidayLaneCount > 0 && (
        <Text
          {...labelProps}
          tone="holiday"
          numberOfLines={holidayLaneCount}
          style={getLaneStyle(0)}
        >
          {holidayLabel}
        </Text>
      )}
    </Pressable>
  );
}

export default memo(DayCell);

const useStyles = createStyleHook((palette) => ({
  cell: { flex: 1 },
  pressed: { backgroundColor: palette.panel },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xxs },
  todayNumber: { fontWeight: TYPE.header.fontWeight },
  outsideNumber: { fontWeight: 'normal' },
  laneLabel: { position: 'absolute', left: SPACE.xs, right: 0 },
}));
