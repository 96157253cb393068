export { avatarColors, colors, goalColors, tint, tones, type Tone } from './colors';
export { radii, sizes, spacing, type Space } from './layout';
export { motion } from './motion';
export { typography, type TextVariant } from './typography';
