/** Durations in milliseconds. Reanimated skips them all for those who ask for reduced motion. */
export const motion = {
  quick: 160,
  settle: 260,
  fill: 700,
  pulse: 900,
  spring: { damping: 30, stiffness: 320, mass: 0.9 },
  bounce: { damping: 13, stiffness: 140, mass: 1 },
} as const;
