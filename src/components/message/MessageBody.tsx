import Ban from 'lucide-react-native/icons/ban';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ViewProps } from 'react-native';
import { getMessagePreview } from '../../i18n/previews';
import type { MessageEntry } from '../../services/timeline/types';
import { PhotoBody } from './PhotoBody';
import { PlaceholderBody } from './PlaceholderBody';
import { TextBody } from './TextBody';

const PLACEHOLDER_ICONS = {
  deleted: Ban,
  undecryptable: ShieldAlert,
  unsupported: CircleArrowUp,
};

export interface BodyProps {
  /** Whether the bubble has the accent fill. */
  isOnAccent: boolean;
  /** The message's label and actions. Spread them on a view without controls, because screen readers skip its children. */
  accessibilityProps?: ViewProps;
}

export function MessageBody({
  message,
  ...bodyProps
}: BodyProps & { message: MessageEntry }) {
  const { content } = message;
  switch (content.kind) {
    case 'text':
      return <TextBody {...bodyProps} text={content.text} />;
    case 'photo':
      return (
        <PhotoBody {...bodyProps} message={message} caption={content.text} />
      );
    case 'case':
    case 'poll':
    case 'conclusion':
      return <TextBody {...bodyProps} text={getMessagePreview(message)} />;
    case 'deleted':
    case 'undecryptable':
    case 'unsupported':
      return (
        <PlaceholderBody
          {...bodyProps}
          icon={PLACEHOLDER_ICONS[content.kind]}
          text={getMessagePreview(message)}
        />
      );
  }
}
