import { createAttachmentIndex } from '../../messaging/attachments/attachmentIndex';
import { defineAttachmentIndexTables } from '../../messaging/attachments/attachmentPages';
import { PHOTO_MEDIA_TYPE } from './photoDefinitions';

export const vaultIndexTables = defineAttachmentIndexTables('vault');

/** The attachment index of photos. */
export function createVaultIndex(
  services: Parameters<typeof createAttachmentIndex>[0],
) {
  const {
    getCount,
    listAttachments,
    listSenderAttachments,
    findAdjacentAttachment,
    ...index
  } = createAttachmentIndex(services, PHOTO_MEDIA_TYPE, vaultIndexTables);
  return {
    ...index,
    getPhotoCount: getCount,
    listPhotos: listAttachments,
    listSenderPhotos: listSenderAttachments,
    findAdjacentPhoto: findAdjacentAttachment,
  };
}
