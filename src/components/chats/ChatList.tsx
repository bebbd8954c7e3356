import type {
  FlashListProps,
  FlashListRef,
  ListRenderItem,
} from '@shopify/flash-list';
import { type Ref, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { useHaptics, VirtualList } from '../../ui';
import { ChatActionSheet } from './ChatActionSheet';
import { ChatRow } from './ChatRow';

export interface ChatListProps extends Pick<
  FlashListProps<string>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'contentContainerStyle'
  | 'onScroll'
> {
  ref?: Ref<FlashListRef<string>>;
  conversationIds: readonly string[];
}

/** Only the rows on screen read their conversation, so opening costs the same for any number of conversations. */
export function ChatList({ conversationIds, ...listProps }: ChatListProps) {
  const navigation = useMainNavigation();
  const startOfTodayMs = useStartOfToday();
  const haptics = useHaptics();
  const [sheet, setSheet] = useState<{
    conversationId: string;
    isOpen: boolean;
  }>();
  const openActions = useCallback(
    (conversationId: string) => {
      haptics.triggerFeedback('longPress');
      setSheet({ conversationId, isOpen: true });
    },
    [haptics],
  );
  const openConversation = useCallback(
    (conversationId: string) =>
      navigation.navigate('Conversation', { conversationId }),
    [navigation],
  );
  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item }) => (
      <ChatRow
        conversationId={item}
        startOfTodayMs={startOfTodayMs}
        onPress={openConversation}
        onLongPress={openActions}
      />
    ),
    [openActions, openConversation, startOfTodayMs],
  );

  return (
    <>
      <VirtualList
        data={conversationIds}
        keyExtractor={conversationId => conversationId}
        renderItem={renderRow}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        testID="chat-list"
        {...listProps}
      />
      {sheet && (
        <ChatActionSheet
          {...sheet}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
