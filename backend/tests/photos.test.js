import { readdir, readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { PHOTO_MAX_BYTES, UPLOADS_PER_DAY } from '#core/limits.js';
import { DAY } from '#core/time.js';
import { photoForm, plainPhoto, PROFILE } from './support/client.js';
import { sharedServer } from './support/server.js';

const server = sharedServer();
let member;
beforeAll(async () => {
  member = await server.join();
});

/** Blue, with a red top left quarter. `fixtures/turned.heic` holds the same, stored on its side. */
const marked = async () =>
  sharp(
    await plainPhoto(120, 80)
      .composite([
        {
          input: { create: { width: 60, height: 40, channels: 3, background: 'red' } },
          top: 0,
          left: 0,
        },
      ])
      .removeAlpha()
      .png()
      .toBuffer(),
  );

async function stored(bytes, fileName) {
  const { url } = await member.post('/media', photoForm(bytes, fileName));
  return sharp(await server.guest.get(url));
}

async function expectMarked(image) {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const isRed = (x, y) => data[3 * (y * info.width + x)] > data[3 * (y * info.width + x) + 2] + 100;
  expect([info.width, info.height]).toEqual([120, 80]);
  expect([isRed(20, 20), isRed(100, 20), isRed(20, 60), isRed(100, 60)]).toEqual([
    true,
    false,
    false,
    false,
  ]);
}

describe('ordinary photos', () => {
  // How a camera stores an upright picture under each EXIF orientation.
  test.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 270, true],
    [6, 270, false],
    [7, 90, true],
    [8, 90, false],
  ])('orientation %i comes out upright', async (orientation, angle, mirrored) => {
    const mirror = sharp(await (await marked()).flop(mirrored).toBuffer());
    const turned = sharp(await mirror.rotate(angle).toBuffer());
    await expectMarked(await stored(await turned.withMetadata({ orientation }).jpeg().toBuffer()));
  });

  test.each([
    ['a progressive JPEG', (image) => image.jpeg({ progressive: true })],
    ['a CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
    ['a PNG with alpha', (image) => image.ensureAlpha().png()],
    ['a 16-bit PNG', (image) => image.toColourspace('rgb16').png()],
    ['a palette PNG', (image) => image.png({ palette: true })],
  ])('%s keeps its look, whatever its name', async (_name, encode) => {
    await expectMarked(await stored(await encode(await marked()).toBuffer(), 'photo.gif'));
  });

  test('a HEIC comes out upright', async () => {
    await expectMarked(
      await stored(await readFile(new URL('./fixtures/turned.heic', import.meta.url))),
    );
  });

  test('transparency turns white, in grey and 16 bits too', async () => {
    const clear = await plainPhoto().ensureAlpha(0).toColourspace('grey16').png().toBuffer();
    expect((await (await stored(clear)).stats()).channels[0].min).toBeGreaterThan(250);
  });

  test('48 megapixels shrink to 1,600 px, and smaller sizes can be fetched', async () => {
    const { url } = await member.upload(await plainPhoto(6000, 8000).jpeg().toBuffer());
    const sizeAt = async (path) => sharp(await server.guest.get(path)).metadata();
    expect(await sizeAt(url)).toMatchObject({ width: 1200, height: 1600 });
    expect(await sizeAt(`${url}&size=200`)).toMatchObject({ width: 150, height: 200 });
  });

  test('metadata is stripped', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } };
    const image = await stored(await plainPhoto().withExif(exif).jpeg().toBuffer());
    expect((await image.metadata()).exif).toBeUndefined();
  });
});

describe('refusals', () => {
  async function pngClaiming(width, height) {
    const bytes = await plainPhoto().png().toBuffer();
    bytes.writeUInt32BE(width, 16);
    bytes.writeUInt32BE(height, 20);
    bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
    return bytes;
  }
  const jpegOfSize = async (size) => Buffer.concat([await plainPhoto().jpeg().toBuffer()], size);

  test.each([
    ['over 10 MB', () => jpegOfSize(PHOTO_MAX_BYTES + 1), '413 photoTooLarge'],
    ['over 120 megapixels', () => pngClaiming(11_000, 11_000), '413 photoTooManyPixels'],
    ['a GIF', () => plainPhoto().gif().toBuffer(), '415 photoWrongType'],
    [
      'an SVG',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      '415 photoWrongType',
    ],
    ['an empty file', () => '', '415 photoWrongType'],
    [
      'half a JPEG',
      async () => (await plainPhoto(900, 900).jpeg().toBuffer()).subarray(0, 2000),
      '400 photoDamaged',
    ],
    ['a broken HEIC', () => '\0\0\0\x18ftypheic and nothing more', '400 photoDamaged'],
  ])('%s', async (_name, make, refusal) => {
    const count = async () => (await server.db.selectFrom('media').select('key').execute()).length;
    const before = await count();
    expect(await member.refusal('POST', '/media', photoForm(await make()))).toBe(refusal);
    expect(await count()).toBe(before);
  });

  test('exactly 10 MB passes', async () => {
    expect(await member.upload(await jpegOfSize(PHOTO_MAX_BYTES))).toHaveProperty('key');
  });

  test("an upload past the day's limit is refused before it is converted or stored", async () => {
    const busy = await server.join();
    const upload = { userId: busy.id, kind: 'upload', createdAt: server.now() };
    await server.db
      .insertInto('limitedActions')
      .values(Array(UPLOADS_PER_DAY - 1).fill(upload))
      .execute();
    server.config.authStandIn = false;
    onTestFinished(() => {
      server.config.authStandIn = true;
    });
    await busy.upload();
    const files = await readdir(server.config.photoDir);
    await expect(busy.upload()).rejects.toThrow('tooManyUploads');
    expect(await readdir(server.config.photoDir)).toEqual(files);
  });

  test('a request without a file', async () => {
    expect(await member.refusal('POST', '/media', { file: 'photo.jpg' })).toBe('400 noFile');
    expect(await member.refusal('POST', '/media', new FormData())).toBe('400 noFile');
  });
});

describe('who may fetch a photo', () => {
  const statusOf = async (url) => (await server.guest.send('GET', url)).status;

  async function shownPhoto() {
    const [owner, viewer] = [await server.join(), await server.join()];
    const { key } = await owner.upload();
    await owner.put('/users/me', { ...PROFILE, photoKeys: [key] });
    const { photoUrl } = await viewer.get(`/users/${owner.id}`);
    expect(await statusOf(photoUrl)).toBe(200);
    return { owner, viewer, key, photoUrl };
  }

  test("someone else's key cannot be used", async () => {
    const { viewer, key } = await shownPhoto();
    expect(await viewer.refusal('PUT', '/users/me', { ...PROFILE, photoKeys: [key] })).toBe(
      '400 unknownPhoto',
    );
  });

  test('a link cannot be changed, and expires', async () => {
    const { owner, viewer, key, photoUrl } = await shownPhoto();
    expect(await statusOf(photoUrl.replace(viewer.id, owner.id))).toBe(404);
    expect(await statusOf(`/media/${key}`)).toBe(404);
    server.advance(DAY);
    expect(await statusOf(photoUrl)).toBe(404);
  });

  test('a link stops working at a block, and when the photo is taken down', async () => {
    const { owner, viewer, photoUrl } = await shownPhoto();
    await owner.put(`/blocks/${viewer.id}`);
    expect(await statusOf(photoUrl)).toBe(404);
    await owner.delete(`/blocks/${viewer.id}`);
    expect(await statusOf(photoUrl)).toBe(200);
    await owner.put('/users/me', PROFILE);
    expect(await statusOf(photoUrl)).toBe(404);
  });
});
