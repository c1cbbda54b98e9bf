import { useCallback, useRef } from 'react';

const RELEASE_DELAY_MS = 50;

/** Suppresses the press that ends a swipe or long-press which began on a Pressable. */
export function usePressGuard(onPress) {
  const isGestureActiveRef = useRef(false);
  const timeoutIdRef = useRef(null);

  const setGestureActive = useCallback((isActive) => {
    clearTimeout(timeoutIdRef.current);
    if (isActive) {
      isGestureActiveRef.current = true;
    } else {
      timeoutIdRef.current = setTimeout(() => {
        isGestureActiveRef.current = false;
      }, RELEASE_DELAY_MS);
    }
  }, []);

  const handlePress = useCallback(
    (value) => {
      if (!isGestureActiveRef.current) onPress(value);
    },
    [onPress],
  );

  return { setGestureActive, handlePress };
}
