import { createContext, use } from 'react';

export const UserActivityContext = createContext(() => {});

/** Postpones the idle lock for input that involves no touch: typing, dictation or a screen reader's press. */
export function useRecordActivity(): () => void {
  return use(UserActivityContext);
}
