import { preferences, preferencesChange } from '#core/schemas/preferences.js';
import { position } from '#core/schemas/users.js';
import { route } from '../http/route.js';
import { forgetLocation, saveLocation, savePreferences } from '../services/preferences.js';

export default async function preferenceRoutes(app) {
  route(
    app,
    'GET /preferences',
    { summary: 'Read your preferences', access: 'account', reply: preferences },
    ({ viewer }) => viewer,
  );

  route(
    app,
    'PATCH /preferences',
    {
      summary: 'Change preferences',
      access: 'active',
      body: preferencesChange,
      reply: preferences,
    },
    (ctx, { body }) => savePreferences(ctx, body),
  );

  route(
    app,
    'PUT /location',
    { summary: 'Save your position, rounded', access: 'active', body: position, reply: position },
    (ctx, { body }) => saveLocation(ctx, body),
  );

  route(
    app,
    'DELETE /location',
    { summary: 'Delete your position', access: 'account' },
    forgetLocation,
  );
}
