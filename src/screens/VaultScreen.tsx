import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { usePhotoMessageFlow } from '../components/photos/usePhotoMessageFlow';
import { VaultList } from '../components/photos/VaultList';
import { useMainNavigation } from '../hooks/useMainNavigation';
import { useScreenCaptureBlock } from '../hooks/useScreenCaptureBlock';
import { t } from '../i18n';
import { NOTES_CONVERSATION_ID } from '../services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../services/messaging/model/refs';
import { IconButton, Screen, TabHeader, useTabBarInset } from '../ui';

export function VaultScreen() {
  const navigation = useMainNavigation();
  const openPhotoMessageFlow = usePhotoMessageFlow();
  const paddingBottom = useTabBarInset();
  useScreenCaptureBlock(useIsFocused());
  const openCamera = () =>
    openPhotoMessageFlow(getMainTimeline(NOTES_CONVERSATION_ID), {
      source: 'camera',
    });

  return (
    <Screen edges={['top']} testID="vault-screen">
      <TabHeader
        title={t('app.vaultTab')}
        actions={
          <IconButton
            icon={Camera}
            label={t('vault.takePhoto')}
            onPress={openCamera}
          />
        }
      />
      <VaultList
        emptyAction={{ label: t('attachments.takePhoto'), onPress: openCamera }}
        paddingBottom={paddingBottom}
        onSeeAll={conversationId =>
          navigation.navigate('ChatPhotos', { conversationId })
        }
      />
    </Screen>
  );
}
