import { inject } from './api';
import { takeReply } from './takeReply';

/**
 * A request that cannot wait in the outbox, because the member needs its answer now.
 * Returns a hook: `const [run, { isLoading, error }] = useIt()`. `run(payload)` resolves with
 * `{ data }` or `{ error }`; `run(payload).unwrap()` gives the reply or throws the failure.
 */
export function defineAction(name, definition) {
  const { request, schema } = definition;
  return inject(name, (build) =>
    build.mutation({
      async queryFn(payload, { dispatch }, _options, baseQuery) {
        const result = await baseQuery({ method: 'POST', schema, ...request(payload) });
        if (!result.error) await dispatch(takeReply(definition, payload, { reply: result.data }));
        return result;
      },
    }),
  ).useMutation;
}
