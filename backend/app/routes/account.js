import { accountExport } from '#core/schemas/safety.js';
import { HOUR } from '#core/time.js';
import { route } from '../http/route.js';
import { exportAccount } from '../services/safety/accountExport.js';
import { deleteAccount } from '../services/safety/deletion.js';

export default async function accountRoutes(app) {
  route(
    app,
    'GET /account/export',
    {
      summary: 'Download your data',
      access: 'account',
      reply: accountExport,
      rateLimit: { max: 10, timeWindow: HOUR },
    },
    exportAccount,
  );

  route(
    app,
    'DELETE /account',
    { summary: 'Delete your account', access: 'account' },
    deleteAccount,
  );
}
