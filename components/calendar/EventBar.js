import { Platform, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE } from '../../context/tokens';
import { isAllDayOrMultiDay } from '../../util/core/daySource';
import Text from '../ui/Text';
import { getLaneTop } from './gridMetrics';

/** `barColors` comes from getBarColors. An end that continues in another week is square. */
function EventBar({ bar, barColors, metrics }) {
  const { occurrence, column, columnCount, lane, continuesBefore, continuesAfter } = bar;
  const leftInset = continuesBefore ? 0 : SIZE.hairline;
  const rightInset = continuesAfter ? 0 : SIZE.hairline;
  const frame = {
    top: getLaneTop(metrics, lane),
    left: column * metrics.columnWidth + leftInset,
    width: columnCount * metrics.columnWidth - leftInset - rightInset,
  };
  return (
    <Text
      variant={metrics.barVariant}
      numberOfLines={1}
      ellipsizeMode="clip"
      maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
      style={[
        styles.bar,
        continuesBefore && styles.squareLeft,
        continuesAfter && styles.squareRight,
        isAllDayOrMultiDay(occurrence) ? barColors.solid : barColors.tinted,
        frame,
      ]}
    >
      {occurrence.title}
    </Text>
  );
}

export default EventBar;

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    paddingLeft: SPACE.xs - SIZE.hairline,
    borderRadius: RADIUS.bar,
    overflow: 'hidden',
    // react-native-web ignores ellipsizeMode.
    ...Platform.select({ web: { textOverflow: 'clip' } }),
  },
  squareLeft: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  squareRight: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
