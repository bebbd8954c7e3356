import { decodeBase64 } from '@wardline/protocol';
import { selectLanguage } from '../redux/store';
import { trackPolicy } from '../services/account/policy/trackPolicy';
import type { AppContext } from '../services/infrastructure/context/sessionContext';
import { trackAppState } from '../services/infrastructure/context/trackAppState';
import {
  createPublicIdentity,
  deriveIdentity,
} from '../services/infrastructure/e2ee/identity';
import { createPlaintextFiles } from '../services/infrastructure/plaintextFiles/plaintextFiles';
import { createChangeTracker } from '../services/infrastructure/runtime/changeTracker';
import { assertDefined } from '../services/infrastructure/runtime/errors';
import { createScheduler } from '../services/infrastructure/runtime/scheduler';
import { createSocketClient } from '../services/infrastructure/socket/socketClient';
import { startCompaction } from '../services/infrastructure/storage/compaction';
import type { SecretItems } from '../services/infrastructure/storage/deviceSecrets';
import { createEncryptedStores } from '../services/infrastructure/storage/encryptedStores';
import { planFormatMigration } from '../services/infrastructure/storage/formatMigration';
import { openJournaledStores } from '../services/infrastructure/storage/journaledStores';
import { createMigrationRunner } from '../services/infrastructure/storage/migrationRunner';
import { openRecordStore } from '../services/infrastructure/storage/recordStore';
import {
  createTableCatalogue,
  type TableDefinition,
} from '../services/infrastructure/storage/tableDefinition';
import { createServerClock } from '../services/infrastructure/time/serverClock';
import { trackLocalTime } from '../services/infrastructure/time/trackLocalTime';
import { planProjectionRebuild } from '../services/messaging/timeline/projectionRebuild';
import { createSession } from './createSession';
import { listProjections } from './registries/projections';
import type { FormatterFactory, Session } from './session';

import * as tables from './registries/tables';

export const TABLE_CATALOGUE = createTableCatalogue(
  Object.values(tables).flatMap(ownerTables =>
    Object.values<TableDefinition>(ownerTables),
  ),
);

/** Opens the account's storage, migrates it, and starts its services. An exception from `reportProgress` aborts it. */
export async function openSession(
  createFormatter: FormatterFactory,
  appContext: AppContext,
  { userId, sessionToken }: SecretItems['session'],
  reportProgress: (fraction: number) => void,
): Promise<Session> {
  const { platform, config, appStore, secrets } = appContext;
  const { crypto } = platform;
  const keys = assertDefined(
    await secrets.readSecret('keys'),
    'keys keychain item',
  );
  const changeTracker = createChangeTracker();
  const scheduler = createScheduler(platform);
  const migrations = createMigrationRunner(
    TABLE_CATALOGUE,
    scheduler,
    reportProgress,
  );
  try {
    const encryptedStores = createEncryptedStores(
      platform,
      decodeBase64(keys.dbKey),
    );
    await migrations.migrateFormat(
      planFormatMigration(encryptedStores, TABLE_CATALOGUE),
    );
    const store = openRecordStore(
      openJournaledStores(encryptedStores),
      TABLE_CATALOGUE,
      changeTracker,
    );
    await migrations.migrateTables(store);

    const socket = createSocketClient({
      platform,
      scheduler,
      changeTracker,
      serverUrl: config.serverUrl,
      sessionToken,
    });
    const session = createSession(
      {
        ...appContext,
        userId,
        crypto,
        changeTracker,
        scheduler,
        store,
        socket,
        identity:
          keys.identityPrivateKey === null
            ? createPublicIdentity(userId, keys.identityPublicKey)
            : deriveIdentity(
                crypto,
                userId,
                decodeBase64(keys.identityPrivateKey),
              ),
        serverClock: createServerClock(platform.clock, socket, store),
        getPolicy: trackPolicy({
          appStore,
          changeTracker,
          scheduler,
          socket,
          store,
        }),
        getSessionPhase: trackAppState(
          appStore,
          changeTracker,
          scheduler,
          state => state.session.phase,
        ),
        getLanguage: trackAppState(
          appStore,
          changeTracker,
          scheduler,
          selectLanguage,
        ),
        getLocalTime: trackLocalTime(platform, changeTracker, scheduler),
        plaintextFiles: createPlaintextFiles({ platform, appStore, scheduler }),
      },
      createFormatter,
    );
    await migrations.rebuildIndexes(store, outdatedTables => [
      session.profiles.planNameIndexRebuild(outdatedTables),
      planProjectionRebuild(session, listProjections(session), outdatedTables),
      session.drafts.planDraftIndexRebuild(outdatedTables),
    ]);
    startCompaction(store, scheduler, platform.appLifecycle);
    scheduler.runStartTasks();
    return session;
  } catch (error) {
    scheduler.stopScheduler();
    throw error;
  }
}
