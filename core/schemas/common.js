import * as z from 'zod';

/**
 * Options for a check that fails with an error code. The server replies with the code and its
 * English sentence; a form translates it.
 */
export const failsAs = (code, message, values) => ({ error: message, params: { code, values } });

// Control characters other than line breaks and tabs, text-direction overrides and stray surrogates.
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\u202A-\u202E\u2066-\u2069]|\p{Cs}/gu;

// Soft hyphens, zero-width spaces and fillers, which pasted text brings along unseen.
const STOWAWAYS = /[\u00AD\u200B\u2060\u3164\uFEFF\uFFA0]/g;

// Joiners and selectors belong inside words and emoji, but show nothing on their own.
const SHOWS_SOMETHING = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

export function cleanText(typed) {
  const text = typed.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').replace(STOWAWAYS, '');
  return SHOWS_SOMETHING.test(text) ? text.normalize('NFC').trim() : '';
}

const cleanLine = (text) =>
  cleanText(text.replace(STOWAWAYS, '').replace(/\s+/g, ' ')).replace(/ +/g, ' ');

/** For addresses, codes and dates: full-width forms become plain, and unseen marks go. */
export const plainCharacters = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

export const countCharacters = (text) => [...text].length;

/** What a member types: cleaned, with its limits counted in code points. */
export const typedText = ({ min = 0, max, oneLine = false }) =>
  z
    .string()
    .overwrite(oneLine ? cleanLine : cleanText)
    .refine(
      (text) => countCharacters(text) >= min,
      min > 1
        ? failsAs('textTooShort', `Use at least ${min} characters.`, { min })
        : failsAs('textEmpty', 'Write something first.'),
    )
    .refine(
      (text) => countCharacters(text) <= max,
      failsAs('textTooLong', `Use at most ${max} characters.`, { max }),
    );

export const id = z.string().regex(/^[\w-]{1,64}$/, 'Not a valid id.');

export const time = z.string().meta({ format: 'date-time' });

export const uniqueList = (item, max) =>
  z
    .array(item)
    .max(max)
    .overwrite((items) => [...new Set(items)]);

export const idParams = z.object({ id });
export const userIdParams = z.object({ userId: id });

export const pageQuery = z.object({ cursor: z.string().max(300).optional() });

export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const done = z.object({});

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});
