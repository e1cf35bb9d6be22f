import * as z from 'zod';

export const health = z.object({ status: z.literal('ok') });

export const about = z.object({
  contact: z.string().nullable(),
  /** Whether sign-in codes are printed in the server's terminal instead of mailed. */
  codesInTerminal: z.boolean(),
});
