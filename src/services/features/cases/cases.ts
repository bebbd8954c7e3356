import type { MessageStores } from '../../messaging/stores/messageStores';
import { createCaseApplier } from './caseApplier';
import { createCasePermissions } from './casePermissions';
import { createCaseStore } from './caseStore';

export function createCases(
  services: Pick<
    MessageStores,
    'contacts' | 'conversations' | 'store' | 'timelines'
  >,
) {
  const caseStore = createCaseStore(services);
  const permissions = createCasePermissions(services, caseStore);
  return {
    ...caseStore,
    ...permissions,
    ...createCaseApplier(services, caseStore, permissions),
  };
}

export type Cases = ReturnType<typeof createCases>;
