import { useState } from 'react';

/** Returns `value`, or while it is undefined the one before, to fill a sheet as it closes. */
export function useLastPresent<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
