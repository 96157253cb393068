/** A six-digit hex colour at the given opacity; by default, the wash behind tags and chips. */
export function tint(color: string, opacity = 0.13): string {
  const alpha = Math.round(opacity * 255).toString(16);

  return color + alpha.padStart(2, '0');
}

const white = '#FFFFFF';
const mint = '#8DC28A';
const amber = '#F0B830';
const danger = '#F07F7A';

export const colors = {
  page: '#151718',
  sheet: '#181A1C',
  card: '#1E2024',
  raised: '#24272C',
  floating: '#30343B',
  scrim: tint('#000000', 0.62),
  clear: 'transparent',

  /** See-through whites, so that a control looks right on the page, a card or the hero. */
  wash: tint(white, 0.04),
  fill: tint(white, 0.07),
  track: tint(white, 0.11),
  hairline: tint(white, 0.07),
  outline: tint(white, 0.12),
  /** For marks that carry no meaning of their own. Never for text. */
  faint: tint(white, 0.26),

  text: white,
  soft: '#BDC3CB',
  muted: '#9CA1A8',

  accent: mint,
  onAccent: '#12200F',
  accentWash: tint(mint, 0.1),
  heroEnd: '#1A3326',
  heroBorder: tint(mint, 0.3),

  amber,
  danger,
  badge: '#E8845C',
} as const;

export const goalColors = {
  strength: '#E8845C',
  muscle: '#C08BE8',
  fat_loss: '#EC8397',
  endurance: '#6FA8F5',
  general: '#4ECDC4',
} as const;

/** Each avatar's gradient, from its top left to its bottom right. */
export const avatarColors = [
  ['#E8845C', '#BE6E4E'],
  ['#C08BE8', '#9E74BE'],
  ['#EC8397', '#C16D7E'],
  ['#6FA8F5', '#5D8BC9'],
  ['#4ECDC4', '#43A9A2'],
  ['#E5B95C', '#BB994E'],
] as const;

/** The colours that text and icons may take. */
export const tones = {
  default: colors.text,
  soft: colors.soft,
  muted: colors.muted,
  accent: colors.accent,
  onAccent: colors.onAccent,
  amber: colors.amber,
  danger: colors.danger,
} as const;

export type Tone = keyof typeof tones;
