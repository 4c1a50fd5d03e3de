import { useEffect, useState } from 'react';

/** Returns true once `isActive` has been true for `durationMs` without interruption. */
export function useHasLasted(isActive: boolean, durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isActive, durationMs]);
  return isActive && hasElapsed;
}
