import * as z from 'zod';
import { CODE_LENGTH } from '../limits.js';
import { failsAs, id, plainCharacters } from './common.js';

const address = z.email({ pattern: z.regexes.html5Email }).max(254);

export const email = z
  .string()
  .overwrite((text) => plainCharacters(text).toLowerCase())
  .refine(
    (text) => address.safeParse(text).success && /@.+\./.test(text),
    failsAs('invalidEmail', 'Enter an e-mail address like name@example.com.'),
  );

/** Any text passes here, since the sign-in stand-in takes any code. */
const code = z
  .string()
  .max(64)
  .overwrite((text) => plainCharacters(text).replace(/[\s\p{Pd}]/gu, ''));

export const sixDigitCode = code.refine(
  (text) => new RegExp(`^\\d{${CODE_LENGTH}}$`).test(text),
  failsAs('invalidCode', 'Enter the six digits from the e-mail.'),
);

export const LANGUAGES = ['en', 'es'];

export const codeRequest = z.object({ email, language: z.enum(LANGUAGES).optional() });
export const codeCheck = z.object({ email, code });
export const refreshRequest = z.object({ refreshToken: z.string().max(200) });

export const session = z.object({
  token: z.string(),
  refreshToken: z.string(),
  userId: id,
  onboarded: z.boolean(),
});

export const nonceReply = z.object({ nonce: z.string() });

export const identityProof = z.object({
  identityToken: z.string().max(8000),
  nonce: z.string().max(200),
});
