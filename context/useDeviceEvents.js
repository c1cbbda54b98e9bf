import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MINUTE } from '../util/core/days';

/** Forwards minute ticks, app state and network state to the clock store and TanStack Query. */
export function useDeviceEvents({ refreshClock, subscribeToNetwork }) {
  useEffect(() => {
    let timeoutId;
    function scheduleTick() {
      timeoutId = setTimeout(handleTick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    }
    function handleTick() {
      refreshClock();
      scheduleTick();
    }

    scheduleTick();
    const subscription = AppState.addEventListener('change', (appState) => {
      const isActive = appState === 'active';
      focusManager.setFocused(isActive);
      if (!isActive) return;
      clearTimeout(timeoutId);
      handleTick();
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [refreshClock]);

  useEffect(
    () => subscribeToNetwork((isOnline) => onlineManager.setOnline(isOnline)),
    [subscribeToNetwork],
  );
}
