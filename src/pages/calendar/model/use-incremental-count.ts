import { useEffect, useState } from 'react';

/** Adds `step` on each frame until the count reaches `targetCount`, to spread mounting over several frames. */
export function useIncrementalCount(targetCount: number, step = 1): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count >= targetCount) return;
    const frameId = requestAnimationFrame(() => setCount(count + step));
    return () => cancelAnimationFrame(frameId);
  }, [count, targetCount, step]);
  return count;
}
