import { PAYLOAD_KINDS } from '@wardline/protocol';
import type { ComponentType } from 'react';
import type { ScreenSession } from '../../bootstrap/screenServices';
import type { TimelineRef } from '../../services/messaging/model/types';
import type { ContentKind } from '../../services/messaging/payloads/payloadDefinition';
import type { AttachmentTile } from '../../ui';

export interface ContentFormProps {
  timeline: TimelineRef;
  onBack: () => void;
}

interface FormTile extends Pick<AttachmentTile, 'icon' | 'color'> {
  /** Tiles are sorted by it, ascending. */
  readonly order: number;
  getLabel(): string;
  isAvailable(timeline: TimelineRef, session: ScreenSession): boolean;
  /** Also lists the form in the menu of a case. */
  getCaseActionLabel?(): string;
}

/** The page that writes one message. The `ContentForm` route shows it. */
export interface ContentForm {
  readonly Page: ComponentType<ContentFormProps>;
  /** Null when the attachment sheet does not offer the form. */
  readonly tile: FormTile | null;
}

export function isContentKind(name: string): name is ContentKind {
  return PAYLOAD_KINDS.get(name)?.category === 'content';
}

export function listFormTiles(
  views: Record<ContentKind, { readonly form: ContentForm | null }>,
) {
  return [...PAYLOAD_KINDS.keys()]
    .filter(isContentKind)
    .flatMap(kind => {
      const tile = views[kind].form?.tile;
      return tile ? { ...tile, kind } : [];
    })
    .sort((first, second) => first.order - second.order);
}
