import * as z from 'zod';

/**
 * Options for a check that fails with an error code. The server replies with the code and its
 * English sentence; a form translates it.
 */
export const failsAs = (code, message, values) => ({ error: message, params: { code, values } });

// Control characters other than line breaks and tabs, text-direction overrides and stray surrogates.
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\u202A-\u202E\u2066-\u2069\uFEFF]|\p{Cs}/gu;

export const cleanText = (text) =>
  text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();

const cleanLine = (text) => cleanText(text.replace(/\s+/g, ' ')).replace(/ +/g, ' ');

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
