import { about } from '#core/schemas/service.js';
import { defineQuery } from './api.js';
import { useQuery } from './queries.js';

const aboutQuery = defineQuery('about', { url: () => '/about', schema: about });

export const useAbout = () => useQuery(aboutQuery);
