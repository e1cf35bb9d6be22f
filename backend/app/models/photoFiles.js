import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PHOTO_SIZES } from '#core/limits.js';

const nameOf = (key, size) => `${key}.${size}.jpg`;
const fileOf = (photoDir, key, size) => path.join(photoDir, nameOf(key, size));

export const photoFileNames = (key) => PHOTO_SIZES.map((size) => nameOf(key, size));

/** `images` holds a JPEG for each of `PHOTO_SIZES`. */
export async function writePhoto(photoDir, key, images) {
  await mkdir(photoDir, { recursive: true, mode: 0o700 });
  await Promise.all(
    PHOTO_SIZES.map((size, at) =>
      writeFile(fileOf(photoDir, key, size), images[at], { flush: true }),
    ),
  );
}

export const readPhoto = (photoDir, key, size) => readFile(fileOf(photoDir, key, size));

export const deletePhoto = (photoDir, key) =>
  Promise.all(PHOTO_SIZES.map((size) => rm(fileOf(photoDir, key, size), { force: true })));
