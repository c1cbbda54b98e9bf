import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE } from '../../context/tokens';
import Text from '../ui/Text';
import { getLaneTop } from './gridMetrics';

/** An end that continues in another week is square. */
function EventBar({
  title,
  color,
  backgroundColor,
  column,
  columnCount,
  lane,
  continuesBefore,
  continuesAfter,
  metrics,
}) {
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
        { ...frame, color, backgroundColor },
      ]}
    >
      {title}
    </Text>
  );
}

export default memo(EventBar);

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
