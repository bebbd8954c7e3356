import { useIsFocused } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useScreenCaptureBlock } from '../../hooks/useScreenCaptureBlock';
import { t } from '../../i18n';
import { Card, Row } from '../../ui';
import { GRID_COLUMN_COUNT } from './GridCell';
import { RecentPhotos } from './RecentPhotos';

export function ChatPhotosCard({ conversationId }: { conversationId: string }) {
  const navigation = useMainNavigation();
  const photoCount = useLiveQuery(
    ({ media }) => media.vault.getPhotoCount(conversationId),
    [conversationId],
  );
  useScreenCaptureBlock(useIsFocused() && photoCount > 0);
  return (
    <Card testID="chat-photos-card">
      <Row
        title={t('vault.chatPhotos')}
        value={String(photoCount)}
        icon={Images}
        iconColor="green"
        hasChevron
        onPress={() => navigation.navigate('ChatPhotos', { conversationId })}
      />
      {photoCount > 0 && (
        <RecentPhotos
          conversationId={conversationId}
          maxCount={GRID_COLUMN_COUNT}
        />
      )}
    </Card>
  );
}
