import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { getMainTimeline } from '../../services/messaging/model/refs';
import { pressScales, sizes, spacing, useTheme } from '../../theme';
import { AppText, PressableScale, StatusPill } from '../../ui';
import { ChatAvatar } from '../chats/ChatAvatar';
import { useChatHeading } from '../chats/useChatHeading';
import { useMuteStatus } from '../chats/useMuteStatus';
import { OutOfDateMark } from '../gaps/OutOfDateMark';
import { useIsStateOutOfDate } from '../gaps/useIsStateOutOfDate';
import { useGroupSettings } from '../groups/useGroupSettings';
import { useGroupStatus } from '../groups/useGroupStatus';
import { RenameForm } from './RenameForm';

/** The avatar, name and state of a conversation. An admin taps the name to rename the group. */
export function ChatIdentity({ conversationId }: { conversationId: string }) {
  const { colors } = useTheme();
  const { title, subtitle } = useChatHeading({ conversationId, caseId: null });
  const { canManage, isClosed } = useGroupStatus(conversationId);
  const { description } = useGroupSettings(conversationId);
  const isOutOfDate = useIsStateOutOfDate(getMainTimeline(conversationId));
  const muteStatus = useMuteStatus(conversationId);
  const isFormerMember = useLiveQuery(
    ({ composer }) =>
      composer.getSendRestriction(conversationId) === 'not_member',
    [conversationId],
  );
  const [isRenaming, setIsRenaming] = useState(false);
  const titleText = (
    <AppText variant="profileName" align="center" style={styles.title}>
      {title}
    </AppText>
  );

  function renderTitle() {
    if (isRenaming) {
      return (
        <RenameForm
          conversationId={conversationId}
          currentTitle={title}
          onClose={() => setIsRenaming(false)}
        />
      );
    }
    return canManage ? (
      <PressableScale
        aria-label={t('groups.rename', { title })}
        pressedScale={pressScales.card}
        onPress={() => setIsRenaming(true)}
        style={styles.titleLine}
      >
        {titleText}
        <View>
          <Pencil size={18} color={colors.accent} />
        </View>
      </PressableScale>
    ) : (
      <View accessible role="heading" style={styles.titleLine}>
        {titleText}
      </View>
    );
  }

  return (
    <View style={styles.identity}>
      <ChatAvatar conversationId={conversationId} size={108} />
      {renderTitle()}
      {subtitle ? (
        <AppText variant="secondary" tone="secondary" align="center">
          {subtitle}
        </AppText>
      ) : null}
      {description !== '' && (
        <AppText align="center" style={styles.description}>
          {description}
        </AppText>
      )}
      {description !== '' && isOutOfDate && <OutOfDateMark />}
      {isClosed && <StatusPill label={t('groups.closed')} icon={Lock} />}
      {isFormerMember && <StatusPill label={t('chatInfo.formerMember')} />}
      {muteStatus !== null && <StatusPill label={muteStatus} icon={BellOff} />}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.formMargin,
  },
  titleLine: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  description: { alignSelf: 'stretch', marginVertical: spacing.xs },
});
