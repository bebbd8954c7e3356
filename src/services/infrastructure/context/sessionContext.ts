import type { Language, Policy } from '@wardline/protocol';
import type { AppConfig } from '../../../config/appConfig';
import type { CryptoProvider, Platform } from '../../../platform';
import type { SessionPhase } from '../../../redux/features/sessionSlice';
import type { AppStore } from '../../../redux/store';
import type { ApiClient } from '../api/apiClient';
import type { Identity } from '../e2ee/identity';
import type { PlaintextFiles } from '../plaintextFiles/plaintextFiles';
import type { ChangeTracker } from '../runtime/changeTracker';
import type { Scheduler } from '../runtime/scheduler';
import type { SocketClient } from '../socket/socketClient';
import type { DeviceSecrets } from '../storage/deviceSecrets';
import type { RecordStore } from '../storage/recordStore';
import type { ServerClock } from '../time/serverClock';
import type { trackLocalTime } from '../time/trackLocalTime';

/** The infrastructure that exists before registration. */
export interface AppContext {
  readonly platform: Platform;
  readonly config: AppConfig;
  readonly appStore: AppStore;
  readonly api: ApiClient;
  readonly secrets: DeviceSecrets;
}

/** The infrastructure of a registered account. A function picks the members that it needs. */
export interface SessionContext extends AppContext {
  readonly userId: string;
  readonly identity: Identity;
  readonly crypto: CryptoProvider;
  readonly changeTracker: ChangeTracker;
  readonly scheduler: Scheduler;
  readonly store: RecordStore;
  readonly socket: SocketClient;
  readonly serverClock: ServerClock;
  readonly plaintextFiles: PlaintextFiles;
  readonly getSessionPhase: () => SessionPhase;
  readonly getLanguage: () => Language;
  readonly getPolicy: () => Policy;
  readonly getLocalTime: ReturnType<typeof trackLocalTime>;
}
