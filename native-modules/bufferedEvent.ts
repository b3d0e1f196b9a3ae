/**
 * An event with one listener. A value emitted while there is none, for example
 * while the database opens, is delivered to the next listener.
 */
export function createBufferedEvent<Value>() {
  const pendingValues: Value[] = [];
  let currentListener: ((value: Value) => void) | null = null;

  function emitValue(value: Value) {
    if (currentListener) {
      currentListener(value);
    } else {
      pendingValues.push(value);
    }
  }

  /** Returns an unsubscribe function. */
  function setListener(listener: (value: Value) => void) {
    currentListener = listener;
    pendingValues.splice(0).forEach(emitValue);
    return () => {
      currentListener = null;
    };
  }

  return {emitValue, setListener};
}
