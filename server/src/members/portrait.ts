import { LIMITS } from '@liftkin/domain';
import sharp from 'sharp';
import { invalidField } from '../refusal';

const LONGEST_SIDE = 720;
const FORMATS = ['jpeg', 'png', 'webp'];

function refuseUnreadable(): never {
  throw invalidField('photo', 'We couldn’t read that as a picture. Try a JPEG, PNG or WebP.');
}

/** An upload as an upright, small JPEG with no metadata. */
export async function toPortrait(upload: unknown) {
  if (!Buffer.isBuffer(upload) || upload.length === 0) refuseUnreadable();

  const image = sharp(upload, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseUnreadable);
  if (!FORMATS.includes(format)) refuseUnreadable();

  const { megapixels } = LIMITS.photo;
  if (width * height > megapixels * 1e6) {
    throw invalidField('photo', `Choose a photo of up to ${megapixels} megapixels.`, 'too_large');
  }

  return image
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseUnreadable);
}
