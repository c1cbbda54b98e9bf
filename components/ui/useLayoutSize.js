import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is the last non-empty size, or null before the first. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A covered screen can report an empty layout.
    if (width === 0 || height === 0) return;
    setSize((current) =>
      current?.width === width && current.height === height ? current : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
