import sharp from 'sharp';

const SHOTS = [
  'home/checked-in',
  'discover/list',
  'packs/new-link',
  'gyms/detail',
  'chat/conversation',
];
const SHOT_WIDTH = 390;

/** Sets five screenshots side by side, for the README. */
async function main() {
  const shots = await Promise.all(
    SHOTS.map(name => sharp(`screenshots/${name}.png`).resize(SHOT_WIDTH).toBuffer()),
  );

  await sharp(shots, { join: { across: shots.length, shim: 12 } })
    .webp({ quality: 88 })
    .toFile('docs/screens.webp');
}

void main();
