import { useState } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../context/ThemeContext';
import { CONTENT_COLUMN, DURATION_MS, RADIUS, SIZE, SPACE } from '../../context/tokens';
import SheetBackdrop from './SheetBackdrop';
import SheetHeader from './SheetHeader';

// On iOS, onModalHide fires before the native dismissal has finished.
const HIDDEN_CALLBACK_PROP = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

// react-native-animatable replaces a duration of 0 with its default of one second.
const INSTANT_MS = 1;

/**
 * A bottom sheet; `sheet` comes from useSheet. A dialog has a blurred backdrop and brings its own
 * cancel button. Unless `hasScrollingBody`, a swipe that starts on a control also dismisses.
 */
function Sheet({ sheet, title, subtitle, isDialog, hasScrollingBody = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const inTiming = isMotionReduced ? INSTANT_MS : DURATION_MS.sheetIn;
  const outTiming = isMotionReduced ? INSTANT_MS : DURATION_MS.sheetOut;
  const [hasOpened, setHasOpened] = useState(false);
  const isAnimating = !hasOpened || !sheet.isVisible;
  const dismissSheet = () => sheet.close();

  return (
    <Modal
      aria-label={title}
      isVisible={sheet.isVisible}
      {...{ [HIDDEN_CALLBACK_PROP]: sheet.handleHidden }}
      onModalShow={() => setHasOpened(true)}
      onBackButtonPress={dismissSheet}
      onSwipeComplete={dismissSheet}
      swipeDirection="down"
      swipeThreshold={SPACE.xl * 2}
      panResponderThreshold={SPACE.md}
      propagateSwipe={hasScrollingBody}
      customBackdrop={<SheetBackdrop isBlurred={isDialog} onPress={dismissSheet} />}
      backdropOpacity={1}
      easing={sheet.isVisible ? 'ease-out-cubic' : 'ease-in-quad'}
      animationInTiming={inTiming}
      animationOutTiming={outTiming}
      backdropTransitionInTiming={inTiming}
      backdropTransitionOutTiming={outTiming}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + SPACE.lg }]}
      >
        <View
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.sheet,
            isAnimating && styles.animating,
            { paddingBottom: Math.max(insets.bottom, SPACE.gutter) },
          ]}
        >
          <SheetHeader title={title} subtitle={subtitle} onClose={isDialog ? null : dismissSheet} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export default Sheet;

const useStyles = createStyleHook((palette) => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.paper,
    boxShadow: `0 0 0 ${SIZE.hairline}px ${palette.line}`,
    userSelect: 'none',
  },
  // The second tap of a double tap would hit whichever control is passing under the finger.
  animating: { pointerEvents: 'box-only' },
}));
