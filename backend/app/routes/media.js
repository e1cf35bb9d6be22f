import multipart from '@fastify/multipart';
import * as z from 'zod';
import { PHOTO_LONG_EDGE, PHOTO_MAX_BYTES, PHOTO_SIZES } from '#core/limits.js';
import { id } from '#core/schemas/common.js';
import { photo } from '#core/schemas/users.js';
import { MINUTE } from '#core/time.js';
import { badInput, tooLarge } from '../errors.js';
import { route } from '../http/route.js';
import { contextOf } from '../services/context.js';
import { openPhotoLink } from '../services/photos/links.js';
import { recordPhoto, storeUpload } from '../services/photos/uploads.js';

// A link with a part missing is answered like a forged one.
const link = z.object({
  viewer: id.default('none'),
  expires: z.coerce.number().default(0),
  signature: z.string().default(''),
  size: z.coerce.number().pipe(z.literal(PHOTO_SIZES)).default(PHOTO_LONG_EDGE),
});

async function readUpload(request) {
  const noFile = () => badInput('noFile', 'Send the photo as the multipart field "file".');
  const refuse = () => Promise.reject(noFile());
  const part = await request.file().catch(refuse);
  if (part?.fieldname !== 'file') throw noFile();
  const bytes = await part.toBuffer().catch(refuse);
  if (part.file.truncated) {
    const max = PHOTO_MAX_BYTES / 1024 / 1024;
    throw tooLarge('photoTooLarge', `The photo is over ${max} MB.`, { max });
  }
  return bytes;
}

export default async function mediaRoutes(app) {
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 5, fieldSize: 1024 },
  });

  route(
    app,
    'POST /media',
    {
      summary: 'Upload a photo as the multipart field "file"',
      access: 'active',
      reply: photo,
      rateLimit: { max: 40, timeWindow: MINUTE },
      prepare: async (ctx, request) => storeUpload(ctx, await readUpload(request)),
    },
    (ctx, { prepared: key }) => recordPhoto(ctx, key),
  );

  app.get(
    '/media/:key',
    {
      config: { access: 'public', rateLimit: { max: 3000, timeWindow: MINUTE } },
      schema: {
        summary: 'Fetch a photo by its signed link',
        security: [],
        params: z.object({ key: id }),
        querystring: link,
      },
    },
    async ({ params, query, headers }, reply) => {
      const read = await openPhotoLink(contextOf(app.parts), params.key, query);
      // A photo never changes, but the browser must ask each time whether it may still show it.
      const etag = `"${params.key}.${query.size}"`;
      const body = headers['if-none-match'] === etag ? undefined : await read();
      reply.headers({ 'cache-control': 'private, no-cache', etag }).type('image/jpeg');
      return reply.code(body ? 200 : 304).send(body);
    },
  );
}
