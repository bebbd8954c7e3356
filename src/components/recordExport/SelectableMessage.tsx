import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { MessageEntry } from '../../services/messaging/model/types';
import { createThemedStyles, sizes } from '../../theme';
import { InertView, Pressable, SelectionMark } from '../../ui';
import { getMessagePreview } from '../payloads/messagePreview';
import { usePayloadViews } from '../payloads/usePayloadViews';
import {
  type MessageSelection,
  MessageSelectionContext,
} from './useMessageSelection';

interface SelectableMessageProps {
  message: MessageEntry;
  children: ReactNode;
}

function MessageCheckbox({
  message,
  selection,
  children,
}: SelectableMessageProps & { selection: MessageSelection }) {
  const styles = useStyles();
  const views = usePayloadViews();
  const { formatTime } = useDateFormatter();
  const { messageId, senderId, sentAt } = message;
  const sender = useLiveQuery(
    ({ names }) => names.getPersonName(senderId),
    [senderId],
  );
  const isSelected = selection.messageIds.includes(messageId);
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <InertView isInert style={styles.content}>
        {children}
      </InertView>
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('message.label', {
          sender,
          text: getMessagePreview(views, message),
          time: formatTime(sentAt),
        })}
        onPress={() => selection.setSelected(messageId, !isSelected)}
        style={[StyleSheet.absoluteFill, styles.target]}
      >
        <SelectionMark isChecked={isSelected} />
      </Pressable>
    </View>
  );
}

/** During a selection, the whole row is a checkbox. */
export function SelectableMessage(props: SelectableMessageProps) {
  const selection = use(MessageSelectionContext);
  return selection ? (
    <MessageCheckbox {...props} selection={selection} />
  ) : (
    props.children
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { minHeight: sizes.touchTarget, overflow: 'hidden' },
  selected: { backgroundColor: colors.messageHighlight },
  // Unlike a margin, an offset wraps no text again.
  content: { start: spacing.lg },
  target: { justifyContent: 'center', paddingStart: spacing.sm },
}));
