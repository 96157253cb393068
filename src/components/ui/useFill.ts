import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../theme';

/** Eases from empty to a fraction between 0 and 1, then follows it. */
export function useFill(fraction: number) {
  const fill = useSharedValue(0);

  useEffect(() => {
    const target = Math.min(Math.max(fraction, 0), 1);

    fill.set(withTiming(target, { duration: motion.fill, easing: Easing.out(Easing.cubic) }));
  }, [fill, fraction]);

  return fill;
}
