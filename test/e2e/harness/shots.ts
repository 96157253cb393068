import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';

export const SHOTS_FOLDER = process.env.SHOTS;

// A spinner never comes to rest.
const MOST_TRIES = 6;

/** Saves the screen once two pictures in a row are the same. */
export async function saveShot(page: Page, name: string) {
  const capture = () => page.screenshot({ animations: 'disabled' });

  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete || image.loading === 'lazy'),
  );

  let picture = await capture();
  for (let tries = 1; tries < MOST_TRIES; tries++) {
    const previous = picture;
    picture = await capture();
    if (picture.equals(previous)) break;
  }

  const file = path.join(SHOTS_FOLDER, `${name}.png`);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, picture);
}
