import { SIGNED_OUT } from '../failure';
import { uploadPhoto } from '../media';
import { request } from '../request';
import { writeKinds } from './writeKinds';

/** Uploads a write's photos, noting each key so that a retry skips it, then sends the write. */
export async function deliver(queued, { dispatch, socket, update, isStopped }) {
  let write = queued;
  for (const [index, photo] of queued.photos.entries()) {
    if (photo.key) continue;
    const { key } = await dispatch(uploadPhoto(photo));
    // Someone else may have signed in during the upload.
    if (isStopped()) throw SIGNED_OUT;
    const photos = write.photos.map((other, at) => (at === index ? { ...photo, key } : other));
    write = { ...write, photos };
    update(write);
  }

  const definition = writeKinds.get(write.kind);
  const context = { id: write.id, mediaKeys: write.photos.map(({ key }) => key) };
  if (definition.frame) {
    const { event, data, confirmedBy } = definition.frame(write.payload, context);
    const reply = await socket.ask(event, { ...data, clientId: write.id }, confirmedBy);
    return definition.schema ? definition.schema.parse(reply) : reply;
  }
  return dispatch(
    request({
      method: 'POST',
      schema: definition.schema,
      headers: { 'Idempotency-Key': write.id },
      ...definition.request(write.payload, context),
    }),
  );
}
