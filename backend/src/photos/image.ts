import { Refusal } from '@duovink/core';
// Not imported lazily: loading it blocks the event loop, which would delay dispatch timers.
import sharp from 'sharp';

const MAX_INPUT_PIXELS = 50_000_000;
const MAX_SIDE_PIXELS = 2000;

sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** Re-encodes `upload` without metadata. Throws photo_invalid unless it is a JPEG, PNG or WebP. */
export async function convertToJpeg(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer();
  } catch {
    throw new Refusal('photo_invalid');
  }
}
