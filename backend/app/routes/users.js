import { idParams } from '#core/schemas/common.js';
import { memberProfile, ownAccount, profileInput } from '#core/schemas/users.js';
import { route } from '../http/route.js';
import { presentOwnAccount, saveProfile, viewProfile } from '../services/profiles.js';

export default async function userRoutes(app) {
  route(
    app,
    'GET /users/me',
    { summary: 'Read your account', access: 'account', reply: ownAccount },
    (ctx) => presentOwnAccount(ctx),
  );

  route(
    app,
    'PUT /users/me',
    { summary: 'Save your profile', access: 'active', body: profileInput, reply: ownAccount },
    (ctx, { body }) => saveProfile(ctx, body),
  );

  route(
    app,
    'GET /users/:id',
    { summary: "Read a member's profile", params: idParams, reply: memberProfile },
    (ctx, { params }) => viewProfile(ctx, params.id),
  );
}
