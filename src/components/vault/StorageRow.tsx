import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { formatFileSize } from '../../i18n/formatFileSize';
import type { StorageUsage } from '../../services/features/vault/storageUsage';
import { createThemedStyles } from '../../theme';
import { AppText, Pressable } from '../../ui';
import { ChatAvatar } from '../chats/ChatAvatar';

/** Opens the screen on which the conversation's files can be deleted. */
export function StorageRow({ usage }: { usage: StorageUsage }) {
  const { conversationId, byteCounts } = usage;
  const styles = useStyles();
  const navigation = useMainNavigation();
  const title = useLiveQuery(
    ({ names }) => names.getConversationTitle(conversationId),
    [conversationId],
  );

  function openFiles(): void {
    if (byteCounts.voice === byteCounts.total) {
      navigation.navigate('Conversation', { conversationId });
    } else {
      const kind =
        byteCounts.document > byteCounts.photo ? 'document' : 'photo';
      navigation.navigate('ChatPhotos', { conversationId, kind });
    }
  }

  return (
    <Pressable
      role="button"
      onPress={openFiles}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <ChatAvatar conversationId={conversationId} size={40} />
      <AppText
        variant="rowTitle"
        weight="600"
        align="left"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="secondary" tone="secondary" hasTabularNumerals>
        {formatFileSize(byteCounts.total)}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.personRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.listMargin,
  },
  pressed: { backgroundColor: colors.controlFill },
  title: { flex: 1 },
}));
