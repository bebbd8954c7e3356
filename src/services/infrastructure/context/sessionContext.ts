import { decodeBase64 } from '@wardline/protocol';
import type { AppConfig } from '../../../config/appConfig';
import type { Platform } from '../../../platform';
import type { AppStore } from '../../../redux/store';
import type { NameFormatter } from '../../messaging/conversations/names';
import type { ApiClient } from '../api/apiClient';
import { deriveIdentity } from '../e2ee/identity';
import { createChangeTracker } from '../runtime/changeTracker';
import { createScheduler } from '../runtime/scheduler';
import { createSocketClient } from '../socket/socketClient';
import { createCompactionScheduler } from '../storage/compaction';
import type { DeviceSecrets, SecretItems } from '../storage/deviceSecrets';
import { openEncryptedStore } from '../storage/encryptedStores';
import { openRecordStore } from '../storage/recordStore';
import { createServerClock } from '../time/serverClock';
import { trackLocalTime } from '../time/trackLocalTime';
import { trackSessionPhase } from './trackSessionPhase';

/** The infrastructure that exists before registration. */
export interface AppContext {
  readonly platform: Platform;
  readonly config: AppConfig;
  readonly appStore: AppStore;
  readonly api: ApiClient;
  readonly secrets: DeviceSecrets;
  readonly nameFormatter: NameFormatter;
}

/** The infrastructure that every service of a registered account shares. */
export function createSessionContext(
  appContext: AppContext,
  { userId, sessionToken }: SecretItems['session'],
  keys: SecretItems['keys'],
) {
  const { platform, config, appStore } = appContext;
  const { crypto, clock } = platform;
  const changeTracker = createChangeTracker();
  const scheduler = createScheduler(platform);
  const store = openRecordStore(
    openEncryptedStore(platform, decodeBase64(keys.dbKey)),
    changeTracker,
  );
  const socket = createSocketClient({
    platform,
    scheduler,
    changeTracker,
    serverUrl: config.serverUrl,
    sessionToken,
  });
  return {
    ...appContext,
    userId,
    crypto,
    changeTracker,
    scheduler,
    store,
    socket,
    getSessionPhase: trackSessionPhase(appStore, changeTracker, scheduler),
    getLocalTime: trackLocalTime(platform, changeTracker, scheduler),
    identity: deriveIdentity(
      crypto,
      userId,
      decodeBase64(keys.identityPrivateKey),
    ),
    serverClock: createServerClock(clock, socket, store),
    /** Call in each transaction that deletes message content or a key. */
    requestCompaction: createCompactionScheduler(
      store,
      scheduler,
      platform.appLifecycle,
    ),

    closeSession(): void {
      scheduler.stopScheduler();
      socket.stopConnecting();
      store.closeStore();
    },
  };
}

export type SessionContext = ReturnType<typeof createSessionContext>;
