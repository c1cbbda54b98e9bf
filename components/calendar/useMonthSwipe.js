import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION_MS } from '../../context/tokens';

const ACTIVATION_DISTANCE = 12;
// A release counts as the distance that its velocity would cover in this time.
const PROJECTION_SECONDS = 0.2;
// The fraction of a page that changes the month.
const PAGE_THRESHOLD = 0.3;
const SETTLE_TIMING = { duration: DURATION_MS.pageSettle, easing: Easing.out(Easing.cubic) };

/** Returns the pan gesture and `position`, the shared fractional month in the viewport. */
export function useMonthSwipe({ month, pageWidth, onMonthChange, onActiveChange }) {
  const position = useSharedValue(month);
  const dragStartPosition = useSharedValue(month);
  const settledMonth = useSharedValue(month);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('month-swipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => {
          cancelAnimation(position);
          dragStartPosition.set(position.get());
          scheduleOnRN(onActiveChange, true);
        })
        .onUpdate(({ translationX }) => {
          const dragged = dragStartPosition.get() - translationX / pageWidth;
          position.set(clamp(dragged, settledMonth.get() - 1, settledMonth.get() + 1));
        })
        .onEnd(({ translationX, velocityX }) => {
          const pageOffset = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
          const step = Math.abs(pageOffset) > PAGE_THRESHOLD ? Math.sign(pageOffset) : 0;
          const targetMonth = settledMonth.get() + step;
          settledMonth.set(targetMonth);
          position.set(withTiming(targetMonth, SETTLE_TIMING));
          scheduleOnRN(onMonthChange, targetMonth);
          scheduleOnRN(onActiveChange, false);
        }),
    [dragStartPosition, onActiveChange, onMonthChange, pageWidth, position, settledMonth],
  );

  return { panGesture, position };
}
