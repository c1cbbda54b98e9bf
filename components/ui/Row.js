import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../context/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** One row of a Card. With `onPress` the whole row is a button. */
function Row({
  icon,
  leading,
  label,
  tone,
  description,
  value,
  trailing,
  hasChevron,
  labelProps,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon && (
        <View style={styles.icon}>
          <Icon glyph={icon} />
        </View>
      )}
      {leading}
      <View style={[styles.labels, !value && styles.flexible]}>
        <Text tone={tone} {...labelProps}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="secondary" tone="softInk">
            {description}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text tone="softInk" style={[styles.labels, styles.flexible, styles.value]}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon glyph={ChevronRight} />}
    </Container>
  );
}

export default Row;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: SIZE.row },
  // Centered beside up to two lines, and at the top beside more.
  icon: { alignSelf: 'stretch', justifyContent: 'center', maxHeight: SIZE.row + SIZE.icon },
  labels: { paddingVertical: SPACE.md },
  flexible: { flex: 1 },
  value: { textAlign: 'right' },
});
