import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE } from '../../context/tokens';
import IconButton from './IconButton';
import Text from './Text';

function SheetHeader({ title, subtitle, onClose }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.handle} />
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text role="heading" variant="header" maxFontSizeMultiplier={MAX_FONT_SCALE.grid}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="secondary"
              tone="softInk"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {onClose && (
          <IconButton
            icon={X}
            label="Close"
            tone="softInk"
            size={SIZE.icon}
            style={styles.closeButton}
            onPress={onClose}
          />
        )}
      </View>
    </>
  );
}

export default SheetHeader;

const useStyles = createStyleHook((palette) => ({
  handle: {
    alignSelf: 'center',
    width: SIZE.chip,
    height: SPACE.xs,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: palette.track,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
  },
  titles: { flex: 1 },
  closeButton: { marginRight: -SPACE.md },
}));
