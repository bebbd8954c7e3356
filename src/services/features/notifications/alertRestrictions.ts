import type { AlertRestriction } from '../../../platform';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { MessagingServices } from '../../messaging/services/messagingServices';

export const alertRestrictionsTables = {
  isAlertSetupComplete: defineTable<boolean>({
    name: 'isAlertSetupComplete',
    version: 1,
    scope: 'device',
    isHardwareBound: true,
    defaultValue: false,
  }),
};

/** Tracks the system settings that prevent alerts. The user can change them whenever the app is not in the foreground. */
export function createAlertRestrictions({
  changeTracker,
  platform: { appLifecycle, systemNotifications },
  scheduler,
  store,
}: Pick<
  MessagingServices,
  'changeTracker' | 'platform' | 'scheduler' | 'store'
>) {
  const isSetupComplete = store.openRecord(
    alertRestrictionsTables.isAlertSetupComplete,
  );
  const restrictions = changeTracker.createSignal<readonly AlertRestriction[]>(
    [],
  );
  const isSetupPending = changeTracker.createSignal(false);

  function completeSetup(): void {
    isSetupPending.set(false);
    scheduler.runInBackground(() => isSetupComplete.set(true));
  }

  async function refreshRestrictions(): Promise<void> {
    restrictions.set(await systemNotifications.listRestrictions());
    if (isSetupPending.get() && restrictions.get().length === 0) {
      completeSetup();
    }
  }

  scheduler.runAtStart(async () => {
    await refreshRestrictions();
    isSetupPending.set(restrictions.get().length > 0 && !isSetupComplete.get());
  });
  scheduler.addCleanup(
    appLifecycle.addListener(
      state =>
        state === 'active' && scheduler.runInBackground(refreshRestrictions),
    ),
  );

  return {
    listRestrictions: restrictions.get,
    /** Whether to ask for the permissions, which happens once for each installation. */
    isSetupPending: isSetupPending.get,
    completeSetup,

    async requestExemption(restriction: AlertRestriction): Promise<void> {
      await systemNotifications.requestExemption(restriction);
      await refreshRestrictions();
    },
  };
}
