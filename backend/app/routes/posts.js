import { idParams, pageOf, pageQuery } from '#core/schemas/common.js';
import { post, postChange, postInput } from '#core/schemas/posts.js';
import { route } from '../http/route.js';
import { readFeed } from '../services/feed.js';
import {
  createPost,
  deletePost,
  editPost,
  listPostsBy,
  mutePost,
  readPost,
  unmutePost,
} from '../services/posts.js';

export default async function postRoutes(app) {
  route(
    app,
    'GET /feed',
    { summary: 'Read your feed, newest first', query: pageQuery, reply: pageOf(post) },
    (ctx, { query }) => readFeed(ctx, query.cursor),
  );

  route(
    app,
    'GET /users/:id/posts',
    {
      summary: "List a member's posts that you may see",
      params: idParams,
      query: pageQuery,
      reply: pageOf(post),
    },
    (ctx, { params, query }) => listPostsBy(ctx, params.id, query.cursor),
  );

  route(
    app,
    'POST /posts',
    { summary: 'Share a post', body: postInput, reply: post },
    (ctx, { body }) => createPost(ctx, body),
  );

  route(
    app,
    'GET /posts/:id',
    { summary: 'Read a post', params: idParams, reply: post },
    (ctx, { params }) => readPost(ctx, params.id),
  );

  route(
    app,
    'PATCH /posts/:id',
    { summary: 'Edit your post', params: idParams, body: postChange, reply: post },
    (ctx, { params, body }) => editPost(ctx, params.id, body),
  );

  route(
    app,
    'DELETE /posts/:id',
    { summary: 'Delete your post', params: idParams },
    (ctx, { params }) => deletePost(ctx, params.id),
  );

  route(
    app,
    'PUT /posts/:id/hide',
    { summary: 'Hide a post from your own lists', params: idParams },
    (ctx, { params }) => mutePost(ctx, params.id),
  );

  route(
    app,
    'DELETE /posts/:id/hide',
    { summary: 'Show a post that you hid', params: idParams },
    (ctx, { params }) => unmutePost(ctx, params.id),
  );
}
