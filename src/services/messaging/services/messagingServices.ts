import type { AttachmentFiles } from '../attachments/attachmentFiles';
import type { Attachments } from '../attachments/attachments';
import type { createChatList } from '../conversationList/chatList';
import type { ConversationPreviews } from '../conversationList/conversationPreviews';
import type { createDrafts } from '../drafts/drafts';
import type { createFormDrafts } from '../drafts/formDrafts';
import type { Forwarder } from '../forwarding/forwarder';
import type { LogServices } from '../log/logServices';
import type { createSyncStatusReader } from '../log/syncStatus';
import type { Delivery } from '../receipts/delivery';
import type { createReadReceipts } from '../receipts/readReceipts';
import type { AttachmentSender } from '../sending/attachmentSender';
import type { Composer } from '../sending/composer';
import type { MessageDeletion } from '../sending/messageDeletion';
import type { createMessageResender } from '../sending/resendMessage';
import type { Projection } from '../timeline/projections';

/** What features are built on. A function picks the members that it needs. */
export interface MessagingServices extends LogServices {
  readonly composer: Composer;
  readonly messageDeletion: MessageDeletion;
  readonly resender: ReturnType<typeof createMessageResender>;
  readonly forwarder: Forwarder;
  readonly attachmentFiles: AttachmentFiles;
  readonly attachments: Attachments;
  readonly sendWithAttachments: AttachmentSender;
  readonly delivery: Delivery;
  readonly sentActionProjection: Projection;
  readonly receipts: ReturnType<typeof createReadReceipts>;
  readonly drafts: ReturnType<typeof createDrafts>;
  readonly formDrafts: ReturnType<typeof createFormDrafts>;
  readonly conversationPreviews: ConversationPreviews;
  readonly chatList: ReturnType<typeof createChatList>;
  readonly getSyncStatus: ReturnType<typeof createSyncStatusReader>;
}
