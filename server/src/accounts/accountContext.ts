import type { ServerContext } from '../context';
import type { createRelay } from '../conversations/createRelay';

export interface AccountContext extends ServerContext {
  readonly relay: Pick<
    Awaited<ReturnType<typeof createRelay>>,
    | 'suspendMemberships'
    | 'countSuspendedGroups'
    | 'filterFellowMembers'
    | 'notifyContactsChanged'
    | 'closeSessions'
  >;
}
