import { useCallback, useMemo, useState } from 'react';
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

/**
 * Returns the pan gesture, the current `pageIndex`, and `position`, the shared fractional page
 * index in the viewport. `onStep` receives -1, 0 or 1 when a swipe ends.
 */
export function useMonthSwipe({ pageWidth, onStep, onActiveChange }) {
  const [pageIndex, setPageIndex] = useState(0);
  const position = useSharedValue(0);
  const dragStartPosition = useSharedValue(0);
  const settledIndex = useSharedValue(0);

  const handleSwipeEnd = useCallback(
    (step) => {
      setPageIndex((index) => index + step);
      onStep(step);
      onActiveChange(false);
    },
    [onActiveChange, onStep],
  );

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
          position.set(clamp(dragged, settledIndex.get() - 1, settledIndex.get() + 1));
        })
        .onEnd(({ translationX, velocityX }) => {
          const pageOffset = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
          const step = Math.abs(pageOffset) > PAGE_THRESHOLD ? Math.sign(pageOffset) : 0;
          const targetIndex = settledIndex.get() + step;
          settledIndex.set(targetIndex);
          position.set(withTiming(targetIndex, SETTLE_TIMING));
          scheduleOnRN(handleSwipeEnd, step);
        }),
    [dragStartPosition, onActiveChange, handleSwipeEnd, pageWidth, position, settledIndex],
  );

  return { panGesture, pageIndex, position };
}
