import decode from 'heic-decode';
import Piscina from 'piscina';

/** The upright pixels of a HEIC file, or only its size when that is over `maxPixels`. */
export default async function decodeHeic({ bytes, maxPixels }) {
  const images = await decode.all({ buffer: bytes });
  try {
    const { width, height } = images[0];
    if (width * height > maxPixels) return { width, height };
    const { data } = await images[0].decode();
    return Piscina.move({
      [Piscina.transferableSymbol]: [data.buffer],
      [Piscina.valueSymbol]: { width, height, data },
    });
  } finally {
    images.dispose();
  }
}
