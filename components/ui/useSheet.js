import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * The state of one Sheet, which its owner renders while `isMounted`.
 *
 * `close(onHidden)` defers `onHidden` until the sheet is gone, because iOS cannot present a
 * modal or a picker while another is being dismissed. Only the first `close` call takes effect.
 */
export function useSheet() {
  const [state, setState] = useState(null);

  const open = useCallback((value) => {
    Keyboard.dismiss();
    setState({ value, isVisible: true });
  }, []);

  const close = useCallback((onHidden) => {
    Keyboard.dismiss();
    setState((current) =>
      current?.isVisible ? { ...current, isVisible: false, onHidden } : current,
    );
  }, []);

  function handleHidden() {
    setState(null);
    state.onHidden?.();
  }

  return {
    isMounted: state !== null,
    isVisible: state?.isVisible,
    value: state?.value,
    open,
    close,
    handleHidden,
  };
}
