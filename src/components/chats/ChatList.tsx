import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { useTabBarInset } from '../../ui';
import { ChatRow } from './ChatRow';

/** Only the rows on screen read their chat, so opening costs the same for any number of chats. */
export function ChatList({
  conversationIds,
}: {
  conversationIds: readonly string[];
}) {
  const navigation = useMainNavigation();
  const startOfTodayMs = useStartOfToday();
  const paddingBottom = useTabBarInset();
  const openChat = useCallback(
    (conversationId: string) =>
      navigation.navigate('Conversation', { conversationId }),
    [navigation],
  );
  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item }) => (
      <ChatRow
        conversationId={item}
        startOfTodayMs={startOfTodayMs}
        onPress={openChat}
      />
    ),
    [openChat, startOfTodayMs],
  );

  return (
    <FlashList
      data={conversationIds}
      keyExtractor={conversationId => conversationId}
      renderItem={renderRow}
      // Scroll anchoring would leave a chat that moves to the top above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
