import { useEffect, useState } from 'react';

const DELAY_MS = 200;

/** Follows `value` once it has stayed the same for DELAY_MS, as typed text does in a pause. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
