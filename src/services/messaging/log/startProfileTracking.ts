import { listAllMembers } from '@wardline/protocol';
import type { MessageStores } from '../stores/messageStores';
import type { LogApplier } from './logApplier';

/** Fetches the profiles that a control event makes relevant or outdated. */
export function startProfileTracking(
  { profiles }: Pick<MessageStores, 'profiles'>,
  logApplier: LogApplier,
): void {
  logApplier.onControlEventApplied(({ chain, event: { action } }) => {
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
}
