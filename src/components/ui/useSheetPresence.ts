import { useEffect, useId, useState } from 'react';
import { motion } from '../../theme';

const waiting = new Set<() => void>();
let onStage: string | null = null;

/**
 * Whether a sheet is on screen. It stays while it slides away, and one that opens meanwhile waits
 * its turn, because iOS will not present a second modal beside the first.
 */
export function useSheetPresence(open: boolean): boolean {
  const id = useId();
  const [present, setPresent] = useState(false);
  const needsStage = open || present;

  useEffect(() => {
    if (!needsStage) return;

    function enter() {
      onStage ??= id;
      if (onStage === id) setPresent(true);
    }

    enter();
    waiting.add(enter);

    return () => {
      waiting.delete(enter);
      if (onStage === id) onStage = null;
      waiting.forEach(next => next());
    };
  }, [id, needsStage]);

  useEffect(() => {
    if (open || !present) return;

    const timer = setTimeout(() => setPresent(false), motion.quick);
    return () => clearTimeout(timer);
  }, [open, present]);

  return present;
}
