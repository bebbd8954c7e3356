import type { ComponentType } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import type {
  MessageContent,
  MessageOf,
} from '../../services/messaging/model/types';
import type { IconComponent } from '../../ui';
import type { ContentForm } from './contentForm';
import type { PayloadTexts, StoredKind } from './payloadText';

export interface BodyProps<Kind extends StoredKind = StoredKind> {
  message: MessageOf<Kind>;
  /** Whether the bubble has the accent fill. */
  isOnAccent: boolean;
  /** The message's label and actions. Spread them on a view without controls, because screen readers skip its children. */
  accessibilityProps?: ViewProps;
}

interface BubbleView<Kind extends StoredKind> {
  readonly Body: ComponentType<BodyProps<Kind>>;
  /** A card holds controls and status colours, so its bubble is full width and never has the accent fill. */
  readonly isCard: boolean;
  readonly getBubbleStyle?: (message: MessageOf<Kind>) => StyleProp<ViewStyle>;
}

interface ContentView<Kind extends StoredKind> extends BubbleView<Kind> {
  /** Precedes the preview in the conversation list. */
  readonly previewIcon?: IconComponent;
  /** Shows the first attachment in a quote. */
  readonly Thumbnail?: ComponentType<{
    attachmentRef: AttachmentRef;
    size: number;
  }>;
  readonly form: ContentForm | null;
}

/** The UI definition of each kind. An omission is a compile error. */
export type PayloadViews = PayloadTexts & {
  readonly [Kind in StoredKind]: ContentView<Kind>;
} & {
  /** The tombstone of a message that started a thread, which must stay reachable. */
  readonly deletedThreadStart: BubbleView<'deleted'>;
};

/** The result must only be given a message with this `content`, which TypeScript cannot express. */
export function getBubbleView(views: PayloadViews, content: MessageContent) {
  return (
    content.kind === 'deleted' && content.caseId
      ? views.deletedThreadStart
      : views[content.kind]
  ) as BubbleView<StoredKind>;
}
