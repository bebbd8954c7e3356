import type { ServerContext } from '../context';
import type { AccountRelay } from '../conversations/accountRelay';

export interface AccountContext extends ServerContext {
  readonly relay: AccountRelay;
}
