import { useEffect, useLayoutEffect, useState } from 'react';
import { motion } from '../../theme';

const waiting = new Set<() => void>();
let leavingCount = 0;

/**
 * Whether a sheet is on screen. It stays while it slides away, and one that opens meanwhile waits
 * for that to end, because iOS will not present a second modal beside the first.
 */
export function useSheetPresence(open: boolean): boolean {
  const [present, setPresent] = useState(false);
  const leaving = present && !open;

  useLayoutEffect(() => {
    if (!leaving) return;

    leavingCount += 1;
    const timer = setTimeout(() => setPresent(false), motion.quick);

    return () => {
      clearTimeout(timer);
      leavingCount -= 1;
      waiting.forEach(enter => enter());
    };
  }, [leaving]);

  useEffect(() => {
    if (!open) return;

    function enter() {
      if (leavingCount === 0) setPresent(true);
    }

    enter();
    waiting.add(enter);

    return () => {
      waiting.delete(enter);
    };
  }, [open]);

  return present;
}
