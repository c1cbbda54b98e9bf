import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaletteContext, usePalette } from '../../context/ThemeContext';
import { CONTENT_COLUMN, PALETTES, RADIUS, SHADOW, SIZE, SPACE } from '../../context/tokens';
import Button from './Button';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A message with one action, in the opposite theme, above the floating button. */
function Toast({ message, actionLabel, onAction }) {
  const inversePalette = usePalette().isDark ? PALETTES.light : PALETTES.dark;
  const bottom = useSafeAreaInsets().bottom + SIZE.floatingButton + SPACE.xl;
  useAnnouncement(message);
  return (
    <View style={[styles.overlay, { bottom }]}>
      <View role="alert" style={[styles.toast, { backgroundColor: inversePalette.panel }]}>
        <PaletteContext value={inversePalette}>
          <Text variant="value" style={styles.message}>
            {message}
          </Text>
          <Button variant="plain" label={actionLabel} onPress={onAction} />
        </PaletteContext>
      </View>
    </View>
  );
}

export default Toast;

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.row,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
  message: { flex: 1, paddingVertical: SPACE.sm },
});
