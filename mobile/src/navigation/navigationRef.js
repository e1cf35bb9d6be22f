import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen. It is ready by the time a `SignedIn` component mounts. */
export const navigationRef = createNavigationContainerRef();
