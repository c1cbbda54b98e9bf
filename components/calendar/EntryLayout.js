import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE, SIZE, SPACE } from '../../context/tokens';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** The columns of a row in the list, the Day sheet and search: times, marker, title and detail. */
function EntryLayout({ metrics, times, marker, title, detail, tone, trailing, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.list };
  const timeProps = { variant: 'secondary', maxFontSizeMultiplier: MAX_FONT_SCALE.compact };
  return (
    <Container accessible style={[styles.row, { height: metrics.rowHeight }]} {...props}>
      <View style={{ width: metrics.timeColumnWidth }}>
        <Text {...timeProps} tone={tone}>
          {times[0]}
        </Text>
        {times.length > 1 && (
          <Text {...timeProps} tone="softInk">
            {times[1]}
          </Text>
        )}
      </View>
      <View style={styles.marker}>{marker}</View>
      <View style={styles.texts}>
        <Text {...textProps} variant="strong" tone={tone}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text {...textProps} variant="secondary" tone="softInk">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Container>
  );
}

export default EntryLayout;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  marker: { width: SIZE.smallIcon, alignItems: 'center' },
  texts: { flex: 1 },
});
