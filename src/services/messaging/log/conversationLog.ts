import { listAllMembers } from '@wardline/protocol';
import { createPrekeys } from '../../account/prekeys/prekeys';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createPayloadApplier } from '../inbox/payloadApplier';
import type { LocalStores } from '../stores/messageStores';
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
    const { profiles } = stores;
    if (action.type === 'suspend_membership') {
      profiles.invalidatePresence(action.userId);
    } else if (action.type === 'approve_member') {
      profiles.enqueueProfileRequests([action.userId]);
    } else if ('members' in action) {
      profiles.enqueueProfileRequests(
        action.members.flatMap(({ userId }) =>
          profiles.getProfile(userId)?.departure ? userId : [],
        ),
      );
    }
    if (!chain.rotationHash) {
      profiles.requestProfiles(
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
