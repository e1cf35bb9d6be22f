import * as z from 'zod';

export const health = z.object({ status: z.literal('ok') });

const clientIds = z.partialRecord(z.enum(['ios', 'android', 'web']), z.string());

export const about = z.object({
  contact: z.string().nullable(),
  /** Whether sign-in codes are printed in the server's terminal instead of mailed. */
  codesInTerminal: z.boolean(),
  /** The client id of each platform for which the operator has set a provider up. */
  signIn: z.object({ apple: clientIds, google: clientIds }),
});
