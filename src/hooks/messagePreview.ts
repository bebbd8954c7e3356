import { t } from '../i18n';
import type {
  MessageContent,
  MessageEntry,
} from '../services/messaging/model/types';
import { hasRightToLeftText } from '../text/textDirection';
import { truncateText } from '../text/truncation';

const MAX_PREVIEW_LENGTH = 160;

function describeContent(content: MessageContent): string {
  switch (content.kind) {
    case 'text':
      return content.text;
    case 'conclusion':
      if (content.isStale) {
        return t('cases.previews.staleConclusion', { text: content.text });
      }
      return content.text
        ? t('cases.previews.conclusion', { text: content.text })
        : t('cases.previews.resolved');
    case 'photo': {
      const count = content.photos.length;
      return content.text
        ? t('photos.previewWithCaption', { count, caption: content.text })
        : t('photos.preview', { count });
    }
    case 'case':
      return t(
        content.isSecondOpinion
          ? 'cases.previews.secondOpinion'
          : 'cases.threadName',
        { title: content.details.title },
      );
    case 'poll':
      return t('polls.preview', { question: content.question });
    case 'unsupported':
      return t('message.placeholders.unsupported');
    case 'undecryptable':
      return t('message.placeholders.undecryptable');
    case 'deleted':
      return content.reason === 'expired'
        ? t('message.placeholders.expired')
        : t('message.placeholders.deleted');
  }
}

/** One line of at most 160 characters, plus an ellipsis where it is truncated. */
export function formatPreviewLine(text: string): string {
  return truncateText(text.replace(/\s+/g, ' ').trim(), MAX_PREVIEW_LENGTH);
}

export function getMessagePreview({
  content,
}: Pick<MessageEntry, 'content'>): string {
  return formatPreviewLine(describeContent(content));
}

/** Isolating `sender` would lay out a right-to-left `preview` from left to right. */
export function formatPreviewWithSender(
  sender: string,
  preview: string,
): string {
  return t(
    hasRightToLeftText(preview)
      ? 'chats.rightToLeftPreviewWithSender'
      : 'chats.previewWithSender',
    { sender, preview },
  );
}
