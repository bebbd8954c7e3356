import Megaphone from 'lucide-react-native/icons/megaphone';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useCanWrite } from '../../hooks/useCanWrite';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Card, Row } from '../../ui';
import { useGroupSettings } from '../groups/useGroupSettings';
import { useGroupStatus } from '../groups/useGroupStatus';

/** Rendered for a group's admins only. */
export function GroupSettingsCard({
  conversationId,
}: {
  conversationId: string;
}) {
  const { composer } = useSession();
  const navigation = useMainNavigation();
  const { canManage } = useGroupStatus(conversationId);
  const canWrite = useCanWrite(conversationId);
  const { description, isAnnouncementOnly } = useGroupSettings(conversationId);
  const toggleRestriction = () =>
    composer.sendAction(conversationId, {
      kind: 'restrict_posting',
      isAnnouncementOnly: !isAnnouncementOnly,
    });
  return (
    canManage &&
    canWrite && (
      <Card>
        <Row
          icon={NotebookText}
          iconColor="teal"
          title={
            description
              ? t('groupSettings.editDescription')
              : t('groupSettings.addDescription')
          }
          onPress={() =>
            navigation.navigate('GroupDescription', { conversationId })
          }
        />
        <Row
          icon={Megaphone}
          iconColor="indigo"
          title={t('groupSettings.announcementsSwitch')}
          subtitle={t('groupSettings.announcementsHint')}
          control="switch"
          isChecked={isAnnouncementOnly}
          onPress={() => saveOrShowError(toggleRestriction)}
        />
      </Card>
    )
  );
}
