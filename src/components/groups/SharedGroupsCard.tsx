import { View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { showConversation } from '../../navigation/routes/showConversation';
import { listSharedGroupIds } from '../../services/features/groups/groupMembers';
import { Card, PersonRow, SectionLabel } from '../../ui';
import { useChatHeading } from '../chats/useChatHeading';

function GroupRow({ conversationId }: { conversationId: string }) {
  const navigation = useMainNavigation();
  const { title, subtitle } = useChatHeading({ conversationId, caseId: null });
  return (
    <PersonRow
      id={conversationId}
      name={title}
      subtitle={subtitle ?? undefined}
      avatarKind="group"
      avatarSize={32}
      onPress={() => showConversation(navigation, conversationId)}
    />
  );
}

export function SharedGroupsCard({ userId }: { userId: string }) {
  const conversationIds = useLiveQuery(
    session => listSharedGroupIds(session, userId),
    [userId],
  );
  return conversationIds.length === 0 ? null : (
    <View>
      <SectionLabel>{t('groups.sharedGroups')}</SectionLabel>
      <Card>
        {conversationIds.map(conversationId => (
          <GroupRow key={conversationId} conversationId={conversationId} />
        ))}
      </Card>
    </View>
  );
}
