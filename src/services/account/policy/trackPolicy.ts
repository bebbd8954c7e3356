import { DEFAULT_POLICY, type Policy } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { replacePolicy } from '../../../redux/features/policySlice';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { trackAppState } from '../../infrastructure/context/trackAppState';
import { defineTable } from '../../infrastructure/storage/tableDefinition';

export const policyTables = {
  policy: defineTable<Policy>({
    name: 'policy',
    version: 1,
    scope: 'device',
    defaultValue: DEFAULT_POLICY,
  }),
};

/**
 * Applies the policy of each `ready` frame, which precedes every message of its connection, and stores it for an
 * offline start. Returns a getter that live queries can depend on.
 */
export function trackPolicy({
  appStore,
  changeTracker,
  scheduler,
  socket,
  store,
}: Pick<
  SessionContext,
  'appStore' | 'changeTracker' | 'scheduler' | 'socket' | 'store'
>): () => Policy {
  const storedPolicy = store.openRecord(policyTables.policy);
  const readPolicy = () => appStore.getState().policy;
  if (readPolicy() === DEFAULT_POLICY) {
    appStore.dispatch(replacePolicy(storedPolicy.get()));
  }
  const getPolicy = trackAppState(
    appStore,
    changeTracker,
    scheduler,
    state => state.policy,
  );

  socket.onFrame(['ready'], ({ policy = readPolicy() }) => {
    if (!isEqual(policy, readPolicy())) {
      appStore.dispatch(replacePolicy(policy));
    }
    if (!isEqual(policy, storedPolicy.get())) {
      scheduler.runInBackground(() => storedPolicy.set(policy));
    }
  });
  return getPolicy;
}
