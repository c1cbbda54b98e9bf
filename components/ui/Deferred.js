import { useDeferredValue } from 'react';

/** Mounts `children` right after the first paint, while the screen or sheet is still sliding in. */
function Deferred({ children }) {
  const hasPainted = useDeferredValue(true, false);
  return hasPainted ? children : null;
}

export default Deferred;
