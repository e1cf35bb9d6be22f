import * as z from 'zod';
import { defineQuery } from './api.js';
import { useQuery } from './queries.js';

const aboutQuery = defineQuery('about', {
  url: () => '/about',
  schema: z.object({ contact: z.string().nullable(), codesInTerminal: z.boolean() }),
});

export const useAbout = () => useQuery(aboutQuery);
