import { createContext, useContext } from 'react';
import type {
  ScreenServices,
  ScreenSession,
} from '../bootstrap/screenServices';
import { assertDefined } from '../services/infrastructure/runtime/errors';

export const ServicesContext = createContext<ScreenServices | null>(null);
export const ActiveSessionContext = createContext<ScreenSession | null>(null);

export function useServices(): ScreenServices {
  return assertDefined(useContext(ServicesContext), 'ServicesContext');
}

/** For screens that exist only after registration. */
export function useSession(): ScreenSession {
  return assertDefined(
    useContext(ActiveSessionContext),
    'ActiveSessionContext',
  );
}
