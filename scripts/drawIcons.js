// Draws the app's icons and splash picture from mobile/assets/mark.svg.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import appConfig from '../mobile/app.config.js';

const inMobile = (name) => fileURLToPath(new URL(`../mobile/${name}`, import.meta.url));

const { primaryColor } = appConfig;
const CLEAR = '#00000000';

/** `share` is how much of the picture's width the mark takes. */
const PICTURES = {
  'icon.png': { size: 1024, share: 0.72, background: primaryColor },
  // Android may crop all but the middle 61% of an adaptive icon.
  'adaptiveIcon.png': { size: 1024, share: 0.52, background: CLEAR },
  'favicon.png': { size: 96, share: 0.88, background: primaryColor },
  'mark.png': { size: 480, share: 1, background: CLEAR },
};

for (const [name, { size, share, background }] of Object.entries(PICTURES)) {
  const mark = await sharp(inMobile('assets/mark.svg'))
    .resize(Math.round(size * share))
    .toBuffer();
  const picture = sharp({ create: { width: size, height: size, channels: 4, background } });
  picture.composite([{ input: mark }]);
  // The App Store refuses an icon that has an alpha channel.
  if (background !== CLEAR) picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(inMobile(`assets/${name}`));
}
