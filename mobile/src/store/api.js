import { createApi } from '@reduxjs/toolkit/query/react';
import { pageOf } from '#core/schemas/common.js';
import { request } from './request';

const TAG = 'query';

export const api = createApi({
  baseQuery: (spec, { dispatch }) =>
    dispatch(request(spec)).then(
      (data) => ({ data: data ?? null }),
      (error) => ({ error }),
    ),
  tagTypes: [TAG],
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  // The saved cache evicts by size, so that an old screen is still there offline.
  keepUnusedDataFor: Infinity,
  endpoints: () => ({}),
});

/** For each query that is kept on the device: `{ schema, isPaged }`. */
export const savedQueries = new Map();

const tagOf = (name, arg) => ({
  type: TAG,
  id: arg === undefined ? name : `${name}:${JSON.stringify(arg)}`,
});

export const inject = (name, define) =>
  api.injectEndpoints({ endpoints: (build) => ({ [name]: define(build) }), overrideExisting: true })
    .endpoints[name];

const caching = (name, saved) => ({
  providesTags: (_data, _error, arg) => [tagOf(name), tagOf(name, arg)],
  ...(!saved && { keepUnusedDataFor: 0 }),
});

/** A GET. `url` and `params` are functions of the query's argument. */
export function defineQuery(name, { url, params, schema, saved = true }) {
  if (saved) savedQueries.set(name, { schema, isPaged: false });
  return inject(name, (build) =>
    build.query({
      query: (arg) => ({ url: url(arg), params: params?.(arg), schema }),
      ...caching(name, saved),
    }),
  );
}

/** A GET of `{ items, nextCursor }` pages. With `restarts`, a refetch keeps only the first page. */
export function definePagedList(name, { url, params, item, page, saved = true, restarts = false }) {
  const schema = page ?? pageOf(item);
  if (saved) savedQueries.set(name, { schema, isPaged: true });
  return inject(name, (build) =>
    build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: ({ nextCursor }) => nextCursor,
        refetchCachedPages: !restarts,
      },
      query: ({ queryArg, pageParam }) => ({
        url: url(queryArg),
        params: { ...params?.(queryArg), cursor: pageParam || undefined },
        schema,
      }),
      ...caching(name, saved),
    }),
  );
}

/** Fetches queries again if they are shown, and forgets them if not. Each is a name or `[name, arg]`. */
export const refresh = (...queries) =>
  api.util.invalidateTags(
    queries.map((query) => (Array.isArray(query) ? tagOf(...query) : tagOf(query))),
  );

export const refreshEverything = () => api.util.invalidateTags([TAG]);
