import { createContext } from 'react';

/** How many notifications are unseen, for the bell in each tab's header. */
export const UnseenCountContext = createContext(0);
