import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import heavy from '@fontsource/inter/files/inter-latin-800-normal.woff2';
import regularExtended from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import semiboldExtended from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import heavyExtended from '@fontsource/inter/files/inter-latin-ext-800-normal.woff2';

function addFamily(family: string, files: Record<number, string>) {
  return Object.entries(files).map(([weight, url]) => {
    const face = new FontFace(family, `url("${url}")`, { weight });
    document.fonts.add(face);
    return face;
  });
}

export async function loadFonts(): Promise<void> {
  const faces = addFamily('Inter', { 400: regular, 600: semibold, 700: bold, 800: heavy });
  addFamily('Inter Extended', { 400: regularExtended, 600: semiboldExtended, 800: heavyExtended });

  await Promise.all(faces.map(face => face.load()));
}
