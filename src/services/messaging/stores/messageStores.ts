import type { AccountServices } from '../../account/services/accountServices';
import type { EpochKey } from '../../infrastructure/e2ee/messageCipher';
import type { Table } from '../../infrastructure/storage/recordStore';
import type { ConversationSettings } from '../conversations/conversationSettings';
import type { ConversationStore } from '../conversations/conversationStore';
import type { createNames } from '../conversations/names';
import type { GapStore } from '../gaps/gapStore';
import type { Outbox } from '../outbox/outbox';
import type { PayloadRegistry } from '../payloads/payloadRegistry';
import type { ConversationActivity } from '../timeline/conversationActivity';
import type { ThreadDirectory } from '../timeline/threadDirectory';
import type { TimelineStore } from '../timeline/timelineStore';
import type { TimelineReader } from '../timelineView/timelineReader';
import type { OwnWatermarks } from '../unread/ownWatermarks';
import type { UnreadIndex } from '../unread/unreadIndex';

/** The services that own stored messages and their indexes. A function picks the members that it needs. */
export interface MessageStores extends AccountServices {
  readonly payloads: PayloadRegistry;
  readonly conversations: ConversationStore;
  readonly epochKeys: Table<EpochKey>;
  readonly conversationSettings: ConversationSettings;
  readonly names: ReturnType<typeof createNames>;
  readonly timelines: TimelineStore;
  readonly threads: ThreadDirectory;
  readonly conversationActivity: ConversationActivity;
  readonly gaps: GapStore;
  readonly unread: UnreadIndex;
  readonly ownWatermarks: OwnWatermarks;
  readonly outbox: Outbox;
  readonly timelineReader: TimelineReader;
}
