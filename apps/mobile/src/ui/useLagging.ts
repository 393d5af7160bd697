import { startTransition, useEffect, useState } from 'react';

const PAUSE_MS = 120;

/**
 * Follows a value once it has stood still for a pause, for what is out of sight; at once with a
 * pause of 0. `useDeferredValue` sets to work before the frame that the rider is waiting for.
 */
export function useLagging<Value>(value: Value, initial: Value, pauseMs = PAUSE_MS): Value {
  const [lagging, setLagging] = useState(pauseMs === 0 ? value : initial);
  if (pauseMs === 0 && lagging !== value) setLagging(value);
  useEffect(() => {
    if (lagging === value) return;
    const timer = setTimeout(() => startTransition(() => setLagging(value)), pauseMs);
    return () => clearTimeout(timer);
  }, [value, lagging, pauseMs]);
  return lagging;
}
