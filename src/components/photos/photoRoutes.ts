import type { PhotoRef } from '../../services/media/photoRef';

export type PhotoStackParamList = {
  /** Open it with `usePhotoFlow`. */
  PhotoFlow: { requestKey: object };
  /** `isNewestFirst` pages in the order of a grid instead of the order of the chat. */
  PhotoViewer: { photoRef: PhotoRef; isNewestFirst?: boolean };
  PhotoRecipient: { photoRef: PhotoRef };
  ChatPhotos: { conversationId: string };
};
