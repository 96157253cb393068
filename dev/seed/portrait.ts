import sharp from 'sharp';
import { HAIRSTYLES } from './hairstyles';

const SKINS: Record<string, string> = {
  fair: '#F8D9C4',
  light: '#F0C6A4',
  olive: '#DDAA7F',
  tan: '#C68B5F',
  brown: '#A56B45',
  deep: '#84523A',
};

const HAIR_COLOURS: Record<string, string> = {
  black: '#241D1F',
  brown: '#5A3825',
  blonde: '#D3A24C',
  ginger: '#B9552B',
  grey: '#8E9199',
};

const PALETTES = [
  { wall: '#F4B896', top: '#27475C' },
  { wall: '#B7D9B2', top: '#7A3B4B' },
  { wall: '#CDB6EC', top: '#2F5D50' },
  { wall: '#A9CBF5', top: '#C65D3B' },
  { wall: '#F3D688', top: '#3F4A8A' },
  { wall: '#98DCD5', top: '#5B3F78' },
  { wall: '#F2B3C0', top: '#2B6A73' },
];

const INK = '#241D1F';

const NECK = 'M86 120h28v30c0 20-28 20-28 0z';

const FEATURES = `
  <g fill="${INK}"><ellipse cx="85" cy="94" rx="3.2" ry="3.8"/><ellipse cx="115" cy="94" rx="3.2" ry="3.8"/></g>
  <g fill="none" stroke="${INK}" stroke-linecap="round" stroke-width="2.4">
    <path d="M78 85q7-4 13-1M109 84q6-3 13 1" opacity=".7"/>
    <path d="M96 105q4 3 8 0" opacity=".3"/>
  </g>
  <path d="M89 113q11 3 22 0c-2 12-20 12-22 0z" fill="#fff"/>`;

/**
 * Draws a flat portrait from words: a skin, a hair colour, a hairstyle, then any of `beard`,
 * `glasses` and `band`. The variant picks the clothes and the wall.
 */
export function drawPortrait(words: string[], variant: number): Promise<Buffer> {
  const [skinName = '', hairName = '', styleName = '', ...extras] = words;
  const skin = SKINS[skinName];
  const style = HAIRSTYLES[styleName];
  const palette = PALETTES[variant % PALETTES.length];
  const isCovered = styleName === 'scarf';
  const hair = isCovered ? palette?.top : HAIR_COLOURS[hairName];
  if (!skin || !style || !palette || !hair) throw new Error(`Can't draw "${words.join(' ')}".`);

  const extra = (name: string, shape: string) => (extras.includes(name) ? shape : '');

  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="8 8 184 184">
      <rect width="200" height="200" fill="${palette.wall}"/>
      <circle cx="100" cy="104" r="74" fill="#fff" opacity=".2"/>
      <g fill="${hair}">${style.behind ?? ''}</g>
      <path d="M30 200c0-38 26-52 70-54 44 2 70 16 70 54z" fill="${isCovered ? INK : palette.top}"/>
      <path d="M82 148c0 26 36 26 36 0" fill="#fff" opacity=".3"/>
      <path d="${NECK}" fill="${skin}"/>
      <path d="M86 120h28v18q-14 10-28 0z" opacity=".14"/>
      <g fill="${skin}">
        <circle cx="63" cy="97" r="7"/><circle cx="137" cy="97" r="7"/>
        <rect x="64" y="46" width="72" height="90" rx="36"/>
      </g>
      <g fill="#E0604F" opacity=".18"><circle cx="78" cy="107" r="6"/><circle cx="122" cy="107" r="6"/></g>
      ${extra('beard', `<path d="M64 94c3 10 8 16 16 17 10-5 30-5 40 0 8-1 13-7 16-17 3 30-12 48-36 48S61 124 64 94z" fill="${hair}"/>`)}
      ${FEATURES}
      <g fill="${hair}">${style.front ?? ''}</g>
      ${extra('band', '<path d="M63 70q37-22 74 0l1 9q-38-21-76 0z" fill="#F6F1E7"/>')}
      ${extra('glasses', `<g fill="#fff" fill-opacity=".18" stroke="${INK}" stroke-width="2.2"><circle cx="84" cy="95" r="11"/><circle cx="116" cy="95" r="11"/><path d="M95 94h10M64 92l9 1M136 92l-9 1"/></g>`)}
    </svg>`;

  return sharp(Buffer.from(svg)).png().toBuffer();
}
