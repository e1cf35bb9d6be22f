import { idParams } from '#core/schemas/common.js';
import { comment, commentInput, commentsPage, commentsQuery } from '#core/schemas/posts.js';
import { route } from '../http/route.js';
import { addComment, deleteComment, listComments } from '../services/comments.js';

export default async function commentRoutes(app) {
  route(
    app,
    'GET /posts/:id/comments',
    {
      summary: "List a post's comments, oldest first",
      params: idParams,
      query: commentsQuery,
      reply: commentsPage,
    },
    (ctx, { params, query }) => listComments(ctx, params.id, query),
  );

  route(
    app,
    'POST /posts/:id/comments',
    { summary: 'Comment on a post', params: idParams, body: commentInput, reply: comment },
    (ctx, { params, body }) => addComment(ctx, params.id, body.text),
  );

  route(
    app,
    'DELETE /comments/:id',
    { summary: 'Delete your comment, or one on your post', params: idParams },
    (ctx, { params }) => deleteComment(ctx, params.id),
  );
}
