import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { useIsCommunity } from '../../hooks/useIsCommunity';
import { t } from '../../i18n';
import { NOTES_CONVERSATION_ID } from '../../services/messaging/conversations/conversationStore';
import type { TimelineRef } from '../../services/messaging/model/types';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText } from '../../ui';
import { ChatAvatar } from '../chats/ChatAvatar';
import { useChatHeading } from '../chats/useChatHeading';
import { EarlierCasesButton } from '../teachingLibrary/LibraryLinks';

/** Marks the start of history. */
export function ChatIntro({ timeline }: { timeline: TimelineRef }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { title, subtitle } = useChatHeading(timeline);
  const isCommunity = useIsCommunity(timeline.conversationId);
  return (
    <View style={styles.intro}>
      <View style={styles.avatar}>
        <ChatAvatar conversationId={timeline.conversationId} size={88} />
      </View>
      <AppText variant="headline" align="center" style={styles.line}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText
          variant="subtitle"
          tone="secondary"
          align="center"
          style={styles.line}
        >
          {subtitle}
        </AppText>
      ) : null}
      {isCommunity && (
        <View style={styles.note}>
          <View>
            <Globe size={14} color={colors.textSecondary} />
          </View>
          <AppText variant="caption" tone="secondary" style={styles.noteText}>
            {t('communities.introNote')}
          </AppText>
        </View>
      )}
      <View style={styles.note}>
        <View>
          <Lock size={14} color={colors.textSecondary} />
        </View>
        <AppText variant="caption" tone="secondary" style={styles.noteText}>
          {timeline.conversationId === NOTES_CONVERSATION_ID
            ? t('conversation.notesEncryptionNote')
            : t('conversation.encryptionNote')}
        </AppText>
      </View>
      <EarlierCasesButton conversationId={timeline.conversationId} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  intro: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  avatar: { marginBottom: spacing.sm },
  line: { alignSelf: 'stretch' },
  note: {
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.search,
    backgroundColor: colors.backgroundGrouped,
  },
  noteText: { flexShrink: 1 },
}));
