import type { MessageContent } from '../../services/messaging/model/types';

/** A card holds controls and status colours, so its bubble is full width and never has the accent fill. */
export function isCardContent(content: MessageContent): boolean {
  return (
    content.kind === 'poll' ||
    content.kind === 'conclusion' ||
    'caseId' in content
  );
}
