import { createContext } from 'react';

/** True for content that the lock screen covers. Hiding a view stops neither its announcements nor its Back handlers. */
export const BeneathLockContext = createContext(false);
