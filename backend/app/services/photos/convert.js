import Piscina from 'piscina';
import sharp from 'sharp';
import { PHOTO_LONG_EDGE, PHOTO_MAX_PIXELS, PHOTO_SIZES } from '#core/limits.js';
import { SECOND } from '#core/time.js';
import { badInput, Refusal, tooLarge, wrongFileType } from '../../errors.js';

// The cache would keep members' photos in memory, and none is ever converted twice.
sharp.cache(false);

// sharp cannot decode HEIC. The decoder that can takes seconds and much memory, so one thread runs it.
const heicDecoder = new Piscina({
  filename: new URL('./heicWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5 * SECOND,
});

function checkPixels({ width, height }) {
  if (width * height <= PHOTO_MAX_PIXELS) return;
  const max = PHOTO_MAX_PIXELS / 1e6;
  throw tooLarge('photoTooManyPixels', `The photo has over ${max} megapixels.`, { max });
}

async function openJpegOrPng(bytes) {
  // Cameras write files that draw warnings yet decode well.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  checkPixels(await image.metadata());
  return image.autoOrient();
}

async function openHeic(bytes) {
  const { width, height, data } = await heicDecoder.run({ bytes, maxPixels: PHOTO_MAX_PIXELS });
  checkPixels({ width, height });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Going by the first bytes keeps every other format, SVG above all, away from the decoders. */
function open(bytes) {
  const start = bytes.toString('latin1', 0, 12);
  if (/^(\xFF\xD8\xFF|\x89PNG\r\n)/.test(start)) return openJpegOrPng(bytes);
  if (/^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s.test(start)) return openHeic(bytes);
  throw wrongFileType('photoWrongType', 'The file is not a JPEG, PNG or HEIC photo.');
}

const fitWithin = (image, size) =>
  image.resize(size, size, { fit: 'inside', withoutEnlargement: true });

/** An upright sRGB JPEG without metadata for each of `PHOTO_SIZES`. */
export async function convertPhoto(bytes) {
  try {
    const { data, info } = await fitWithin(await open(bytes), PHOTO_LONG_EDGE)
      .flatten({ background: '#ffffff' })
      .toColourspace('srgb')
      .raw({ depth: 'uchar' })
      .toBuffer({ resolveWithObject: true });
    const raw = { width: info.width, height: info.height, channels: info.channels };
    return await Promise.all(
      PHOTO_SIZES.map((size) =>
        fitWithin(sharp(data, { raw }), size).jpeg({ quality: 82 }).toBuffer(),
      ),
    );
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw badInput('photoDamaged', 'The photo is damaged and cannot be read.');
  }
}
