import { REACTION_KINDS } from '#core/schemas/posts.js';
import { seededRandom } from '../../backend/app/matching/seededRandom.js';
import { between, pick } from '../chance.js';
import { drawPicture } from '../pictures.js';
import { COMMENTS, POSTS } from '../postWords.js';

const ADMIRERS = 5;

const react = (actor, postId, random) =>
  actor.put(`/posts/${postId}/reactions/${pick(random, REACTION_KINDS)}`);

async function uploadPictures(author, count, random) {
  const pictures = await Promise.all(Array.from({ length: count }, () => drawPicture(random)));
  const uploads = await Promise.all(pictures.map(author.upload));
  return uploads.map(({ key }) => key);
}

export async function setUp({ actors }) {
  const random = seededRandom(6);
  for (const [place, [text, photos, comment]] of POSTS.toReversed().entries()) {
    const author = actors[(place * 7) % actors.length];
    const others = actors.filter((actor) => actor !== author);
    const mediaKeys = await uploadPictures(author, photos, random);
    const { id } = await author.post('/posts', { text, mediaKeys, audience: 'public' });
    for (let left = between(random, 1, 8); left > 0; left--) {
      await react(pick(random, others), id, random);
    }
    if (comment) await pick(random, others).post(`/posts/${id}/comments`, { text: comment });
  }
}

/** A few samples who may see a post. */
async function findReaders(actors, postId) {
  const readers = [];
  const start = Math.floor(Math.random() * actors.length);
  for (const actor of [...actors.slice(start), ...actors.slice(0, start)]) {
    // Most samples are refused a post that is for connections.
    const post = await actor.get(`/posts/${postId}`).catch(() => null);
    if (post) readers.push({ actor, post });
    if (readers.length === ADMIRERS) break;
  }
  return readers;
}

function subjectOf({ text, mediaUrls }) {
  if (text.includes('?')) return 'question';
  return mediaUrls.length > 0 ? 'photo' : 'other';
}

export const onChange = {
  async 'post:created'({ id, authorId }, { actors, isSample, later }) {
    if (isSample(authorId)) return;
    const readers = await findReaders(actors, id);
    for (const { actor } of readers) later(() => react(actor, id, Math.random));
    for (const { actor, post } of readers.slice(0, 1)) {
      const text = pick(Math.random, COMMENTS[subjectOf(post)]);
      later(() => actor.post(`/posts/${id}/comments`, { text }));
    }
  },
};
