import { createContext, useContext } from 'react';
import type { Services } from '../bootstrap/createServices';
import type { Session } from '../bootstrap/createSession';
import { assertDefined } from '../services/infrastructure/runtime/errors';

export const ServicesContext = createContext<Services | null>(null);
export const ActiveSessionContext = createContext<Session | null>(null);

export function useServices(): Services {
  return assertDefined(useContext(ServicesContext), 'ServicesContext');
}

/** For screens that exist only after registration. */
export function useSession(): Session {
  return assertDefined(
    useContext(ActiveSessionContext),
    'ActiveSessionContext',
  );
}
