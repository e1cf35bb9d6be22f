export { useAccount, useAccountLoading, useSaveProfile } from './account';
export { defineAction } from './actions';
export { amendCache } from './amendCache';
export { definePagedList, defineQuery, refresh } from './api';
export { isGone } from './failure';
export { onLiveConnect, onLiveEvent, sendLive, useLiveConnect, useLiveEvent } from './live';
export { useTurnOnLocation } from './location';
export { useUploadPhoto } from './media';
export { useOwnMember, useOwnProfile, useProfile } from './members';
export {
  discardWrite,
  retryWrite,
  useRefusals,
  useWaitingCount,
  useWrite,
  useWrites,
} from './outbox/hooks';
export { alsoChanges, defineWrite } from './outbox/writeKinds';
export { findItem, putFirst, removeItems } from './pages';
export { usePreferences } from './preferences';
export { selectShown, useCached, usePagedList, useQuery } from './queries';
export { useIsOffline } from './reachability';
export { request } from './request';
export { useSavedValue } from './savedValues';
export { defineSignIn, useRequestCode, useSession, useVerifyCode } from './session';
export { selectUserId } from './sessionSlice';
export { StoreProvider } from './storeProvider';
