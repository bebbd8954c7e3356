import { assertDefined } from '../../infrastructure/runtime/errors';
import type {
  AttachmentFiles,
  FileVariant,
} from '../attachments/attachmentFiles';
import { listAttachmentRefs, type PartRef } from '../attachments/attachmentRef';
import { countParts } from '../model/attachmentParts';
import type { MessageEntry } from '../model/types';
import type { PayloadRegistry } from '../payloads/payloadRegistry';
import type { OutgoingFile } from './attachmentSender';

/** The attachments of `message` with their metadata, for a copy of it. Rejects when one is not on this device. */
export function readOutgoingFiles(
  payloads: PayloadRegistry,
  files: AttachmentFiles,
  message: MessageEntry,
): Promise<OutgoingFile[]> {
  const attachments = payloads.listAttachments(message.content);
  return Promise.all(
    listAttachmentRefs(message, attachments).map(async ref => {
      const description = `file of messageId=${ref.messageId} attachmentIndex=${ref.attachmentIndex}`;
      const attachment = assertDefined(
        attachments[ref.attachmentIndex],
        description,
      );
      const { byteCount, partByteCount } = attachment;
      const readVariant = async (
        variant: FileVariant,
        part?: PartRef['part'],
      ) =>
        assertDefined(
          await files.readPlaintext({ ...ref, part }, variant),
          description,
        );
      return {
        plaintext: partByteCount
          ? {
              byteCount,
              partByteCount,
              readPart: (index: number) =>
                readVariant('full', { index, count: countParts(attachment) }),
            }
          : await readVariant('full'),
        thumbnail: payloads.findMediaType(message.content)?.renderThumbnail
          ? await readVariant('thumbnail')
          : undefined,
        metadata: attachment,
      };
    }),
  );
}
