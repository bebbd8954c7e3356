import type {
  MessageContent,
  MessageEntry,
} from '../services/messaging/model/types';
import { truncateText } from '../text/truncation';
import { formatCount } from './common';

const MAX_PREVIEW_LENGTH = 160;

function describeContent(content: MessageContent): string {
  switch (content.kind) {
    case 'text':
      return content.text;
    case 'conclusion':
      if (content.isStale) {
        return `Conclusion not applied: ${content.text}`;
      }
      return content.text ? `Conclusion: ${content.text}` : 'Case resolved';
    case 'photo': {
      const photoCount = content.photos.length;
      const label = photoCount > 1 ? formatCount(photoCount, 'photo') : 'Photo';
      return content.text ? `${label}: ${content.text}` : label;
    }
    case 'case':
      return `${content.isSecondOpinion ? 'Second opinion' : 'Case'}: ${content.details.title}`;
    case 'poll':
      return `Poll: ${content.question}`;
    case 'unsupported':
      return 'Update Wardline to see this message';
    case 'undecryptable':
      return 'This message couldn’t be decrypted';
    case 'deleted':
      return content.reason === 'expired'
        ? 'Message deleted automatically'
        : 'Message deleted';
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
