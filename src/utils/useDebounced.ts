import { useEffect, useState } from 'react';

/** Follows a value once it has stopped changing. */
export function useDebounced<T>(value: T, delayMs = 250): T {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    if (value === settled) return;

    const timer = setTimeout(() => setSettled(value), delayMs);

    return () => clearTimeout(timer);
  }, [value, settled, delayMs]);

  return settled;
}
