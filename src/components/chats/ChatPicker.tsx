import { foldSearchText } from '@wardline/protocol';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { NOTES_CONVERSATION_ID } from '../../services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../services/messaging/model/refs';
import { pressScales, sizes, spacing } from '../../theme';
import {
  AppText,
  EmptyState,
  PressableScale,
  SearchField,
  VirtualList,
} from '../../ui';
import { ChatAvatar } from './ChatAvatar';
import { useChatHeading } from './useChatHeading';

interface ChatPickerProps {
  excludedIds?: readonly string[];
  onSelect: (conversationId: string) => void;
}

/** A searchable list of the conversations that the user can write in. */
export function ChatPicker({ excludedIds = [], onSelect }: ChatPickerProps) {
  const [query, setQuery] = useState('');
  const chats = useLiveQuery(
    session =>
      [
        ...new Set([
          ...session.conversationActivity.listConversationIds(),
          ...session.conversations.conversationIds.get(),
          NOTES_CONVERSATION_ID,
        ]),
      ]
        .filter(id => !session.composer.getContentRestriction(id))
        .map(id => ({
          id,
          searchText: foldSearchText(session.names.getConversationTitle(id)),
        })),
    [],
  );
  const foldedQuery = foldSearchText(query).trim();
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('photoViewer.searchChats')}
          placeholder={t('photoViewer.searchChats')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <VirtualList
        data={chats.filter(
          ({ id, searchText }) =>
            !excludedIds.includes(id) && searchText.includes(foldedQuery),
        )}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <ChatPickerRow conversationId={item.id} onSelect={onSelect} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t('photoViewer.noChatsTitle')}
            body={t('photoViewer.noChatsBody')}
          />
        }
      />
    </>
  );
}

function ChatPickerRow({
  conversationId,
  onSelect,
}: ChatPickerProps & { conversationId: string }) {
  const { title, subtitle } = useChatHeading(getMainTimeline(conversationId));
  return (
    <PressableScale
      pressedScale={pressScales.row}
      onPress={() => onSelect(conversationId)}
      style={styles.row}
    >
      <ChatAvatar conversationId={conversationId} size={44} />
      <View style={styles.titles}>
        <AppText weight="600">{title}</AppText>
        {subtitle ? (
          <AppText variant="subtitle" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.listMargin, paddingBottom: spacing.sm },
  row: {
    minHeight: sizes.personRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.listMargin,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
});
