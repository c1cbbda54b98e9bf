import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, MAX_FONT_SCALE, SIZE, SPACE } from '../../context/tokens';
import Button from './Button';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

/** A centered title between Back or Cancel and an optional action. */
function ScreenHeader({ title, onBack, onCancel, actionLabel, onAction, isActionDisabled }) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
        {onCancel && (
          <Touchable style={styles.cancel} onPress={onCancel}>
            <Text maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>Cancel</Text>
          </Touchable>
        )}
      </View>
      <Text role="heading" variant="header" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>
        {onAction && (
          <Button
            variant="plain"
            label={actionLabel}
            disabled={isActionDisabled}
            onPress={onAction}
          />
        )}
      </View>
    </View>
  );
}

export default ScreenHeader;

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.header,
    paddingHorizontal: SPACE.xs,
  },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  cancel: { paddingHorizontal: SPACE.md },
});
