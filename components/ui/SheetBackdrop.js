import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';

const BLUR_INTENSITY = 12;

/** Not focusable: keyboards and screen readers use the sheet's Close or Cancel button. */
function SheetBackdrop({ isBlurred, onPress }) {
  const styles = useStyles();
  return (
    <View
      style={styles.backdrop}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    >
      {isBlurred && <BlurView intensity={BLUR_INTENSITY} style={StyleSheet.absoluteFill} />}
      <View style={styles.scrim} />
    </View>
  );
}

export default SheetBackdrop;

const useStyles = createStyleHook((palette) => ({
  backdrop: { flex: 1 },
  scrim: { flex: 1, backgroundColor: palette.scrim },
}));
