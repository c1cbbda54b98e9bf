import { StyleSheet, View } from 'react-native';
import { useToday } from '../../context/AppContext';
import { MAX_FONT_SCALE } from '../../context/tokens';
import { formatShortWeekday } from '../../util/core/dateFormat';
import { getDayOfMonth, getWeekday } from '../../util/core/days';
import { joinParts } from '../../util/core/phrases';
import Text from '../ui/Text';
import TodayRing from './TodayRing';

/** The heading of a day's section in the list. */
function DayBadge({ day, ringSize, style }) {
  const { today, dateFormat } = useToday();
  const isToday = day === today;
  return (
    <View
      accessible
      role="heading"
      aria-label={joinParts([dateFormat.formatFullDate(day), isToday && 'Today'], ', ')}
      style={[styles.badge, style]}
    >
      <Text
        variant="caption"
        tone={isToday ? 'accent' : 'softInk'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {isToday ? 'Today' : formatShortWeekday(getWeekday(day))}
      </Text>
      <TodayRing isToday={isToday} size={ringSize}>
        <Text
          variant="header"
          tone={isToday ? 'accent' : 'ink'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {getDayOfMonth(day)}
        </Text>
      </TodayRing>
    </View>
  );
}

export default DayBadge;

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
