import { listAllMembers } from '@wardline/protocol';
import { createPrekeys } from '../e2ee/prekeys';
import type { LocalStores } from '../localStores';
import type { SessionContext } from '../sessionContext';
import { createPayloadApplier } from '../timeline/payloadApplier';
import { createControlSubmitter } from './controlSubmitter';
import { createKeyRotation } from './keyRotation';
import { createLogApplier } from './logApplier';
import { createLogSync } from './logSync';

/** The services that read and extend conversation logs. */
export function createConversationLog(
  context: SessionContext,
  stores: LocalStores,
) {
  const prekeys = createPrekeys(context);
  const payloadApplier = createPayloadApplier(context, stores);
  const logApplier = createLogApplier(context, stores, {
    payloadApplier,
    prekeys,
  });
  const logSync = createLogSync(context, stores, logApplier);
  const submitControlChange = createControlSubmitter(context, stores, {
    logSync,
    prekeys,
  });
  const keyRotation = createKeyRotation(context, stores, {
    logApplier,
    logSync,
    prekeys,
    submitControlChange,
  });

  logApplier.onControlEventApplied(({ chain, event: { action } }) => {
    if (action.type === 'approve_member') {
      context.store.runAfterCommit(() =>
        context.scheduler.runInBackground(() =>
          stores.profiles.refreshProfiles([action.userId]),
        ),
      );
    }
    if (!chain.rotationHash) {
      stores.profiles.requestProfiles(
        listAllMembers(chain).map(member => member.userId),
      );
    }
  });

  return {
    prekeys,
    payloadApplier,
    logApplier,
    logSync,
    submitControlChange,
    keyRotation,
  };
}

/** Everything that sending and group management build on. */
export type ConversationServices = LocalStores &
  ReturnType<typeof createConversationLog>;
