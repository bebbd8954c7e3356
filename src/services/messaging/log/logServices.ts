import type { DeferredPayloads } from '../inbox/deferredPayloads';
import type { PayloadApplier } from '../inbox/payloadApplier';
import type { MessageStores } from '../stores/messageStores';
import type { ControlSubmitter } from './controlSubmitter';
import type { createKeyRotation } from './keyRotation';
import type { LogApplier } from './logApplier';
import type { LogSync } from './logSync';

/** The stores, and the services that read and extend conversation logs. A function picks the members that it needs. */
export interface LogServices extends MessageStores {
  readonly deferredPayloads: DeferredPayloads;
  readonly payloadApplier: PayloadApplier;
  readonly logApplier: LogApplier;
  readonly logSync: LogSync;
  readonly submitControlChange: ControlSubmitter;
  readonly keyRotation: ReturnType<typeof createKeyRotation>;
}
