import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Liftkin/Images.xcassets';

const MINT = '#8DC28A';
const GLOW = '#263A2D';
const CHARCOAL = '#151718';

/** Square crops around the centre of Android's 108-unit adaptive icon. */
const CANVAS = 108;
const TILE = 84;
const TIGHT = 62;

const LEGACY_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

function roundedRect(x: number, y: number, width: number, height: number, radius: number) {
  const across = width - 2 * radius;
  const down = height - 2 * radius;
  const corner = (dx: number, dy: number) =>
    `a${radius},${radius} 0 0 1 ${dx * radius},${dy * radius}`;

  return [
    `M${x + radius},${y}`,
    `h${across} ${corner(1, 1)}`,
    `v${down} ${corner(-1, 1)}`,
    `h${-across} ${corner(-1, -1)}`,
    `v${-down} ${corner(1, -1)}z`,
  ].join(' ');
}

/** A dumbbell whose two big plates are people, joined by the bar. */
const MARK = [
  roundedRect(44, 57, 20, 7, 1),
  ...[25, 76].map(x => roundedRect(x, 50, 7, 21, 3)),
  ...[34, 61].map(x => roundedRect(x, 44.5, 13, 32, 5)),
  ...[34, 61].map(x => roundedRect(x, 29, 13, 13, 6.5)),
];

function tile(cornerRadius: number) {
  const inset = (CANVAS - TILE) / 2;

  return `
    <linearGradient id="glow" x2="1" y2="1">
      <stop stop-color="${GLOW}"/>
      <stop offset="0.8" stop-color="${CHARCOAL}"/>
    </linearGradient>
    <path fill="url(#glow)" d="${roundedRect(inset, inset, TILE, TILE, cornerRadius)}"/>`;
}

function picture(pixels: number, crop: number, ground = '') {
  const inset = (CANVAS - crop) / 2;
  const paths = MARK.map(outline => `<path fill="${MINT}" d="${outline}"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${inset} ${inset} ${crop} ${crop}">${ground}${paths.join('')}</svg>`;

  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

function vectorDrawable(dp: number, crop: number, colour: string) {
  const shift = (crop - CANVAS) / 2;

  return [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `  android:width="${dp}dp" android:height="${dp}dp"`,
    `  android:viewportWidth="${crop}" android:viewportHeight="${crop}">`,
    `  <group android:translateX="${shift}" android:translateY="${shift}">`,
    ...MARK.map(
      outline => `    <path android:fillColor="${colour}" android:pathData="${outline}" />`,
    ),
    '  </group>',
    '</vector>\n',
  ].join('\n');
}

async function save(file: string, content: string | Promise<Buffer>) {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, await content);
}

async function drawIcons() {
  await save(`${ANDROID}/drawable/ic_mark.xml`, vectorDrawable(108, CANVAS, MINT));
  await save(`${ANDROID}/drawable/ic_notification.xml`, vectorDrawable(24, TIGHT, '#FFFFFF'));
  for (const [density, pixels] of Object.entries(LEGACY_SIZES)) {
    const launcher = picture(pixels, TILE + 8, tile(18));
    await save(`${ANDROID}/mipmap-${density}/ic_launcher.png`, launcher.toBuffer());
  }

  // The App Store refuses an icon that has an alpha channel.
  const icon = picture(1024, TILE, tile(0)).removeAlpha();
  await save(`${IOS}/AppIcon.appiconset/icon.png`, icon.toBuffer());
  await save(`${IOS}/AppIcon.appiconset/icon-tinted.png`, icon.greyscale().toBuffer());
  for (const scale of [2, 3]) {
    const mark = picture(128 * scale, TIGHT);
    await save(`${IOS}/LaunchMark.imageset/mark@${scale}x.png`, mark.toBuffer());
  }
}

void drawIcons();
