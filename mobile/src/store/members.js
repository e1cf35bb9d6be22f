import { useMemo } from 'react';
import { sharedAnswer } from '#core/schemas/answers.js';
import { memberProfile } from '#core/schemas/users.js';
import { useAccount } from './account';
import { definePagedList, defineQuery } from './api';
import { useCached, usePagedList, useQuery } from './queries';

const profileQuery = defineQuery('profile', {
  url: (userId) => `/users/${userId}`,
  schema: memberProfile,
});

const sharedAnswersList = definePagedList('sharedAnswers', {
  url: (userId) => `/users/${userId}/answers`,
  item: sharedAnswer,
});

export const useProfile = (userId, options) => useQuery(profileQuery, userId, options);

export const useSharedAnswers = (userId) => usePagedList(sharedAnswersList, userId);

/** One's own profile as others get it; undefined until it has loaded. */
export const useOwnProfile = () => useCached(profileQuery, useAccount()?.id);

/** Oneself as a Member, for an avatar or the author of a waiting post. */
export function useOwnMember() {
  const account = useAccount();
  const archetypeId = useOwnProfile()?.archetypeId ?? null;
  return useMemo(
    () => ({
      id: account?.id,
      displayName: account?.displayName ?? null,
      photoUrl: account?.photoUrls[0] ?? null,
      archetypeId,
      age: null,
      distanceBand: null,
      compatibility: null,
      sample: false,
    }),
    [account, archetypeId],
  );
}
