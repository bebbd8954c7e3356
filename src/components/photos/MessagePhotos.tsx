import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { listPhotos } from '../../services/features/photos/photoDefinitions';
import { listAttachmentRefs } from '../../services/messaging/attachments/attachmentRef';
import type { MessageEntry } from '../../services/messaging/model/types';
import { radii } from '../../theme';
import { formatPhotoPosition } from './formatPhotoPosition';
import { PhotoOverlay } from './PhotoOverlay';
import { PhotoTile } from './PhotoTile';
import { UploadOverlay } from './UploadOverlay';

const MAX_TILE_COUNT = 4;

/** A square of up to four of a message's photos, as wide as its parent. Used by photo messages and `case` messages. */
export function MessagePhotos({ message }: { message: MessageEntry }) {
  const session = useSession();
  const navigation = useMainNavigation();
  const photoRefs = listAttachmentRefs(
    message,
    listPhotos(session, message.content),
  );
  const tileCount = Math.min(photoRefs.length, MAX_TILE_COUNT);
  const hiddenCount = photoRefs.length - tileCount;
  if (tileCount === 0) {
    return (
      <View style={[styles.frame, styles.placeholder]}>
        <PhotoOverlay icon={ImageOff} text={t('photos.deleted')} />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      <View style={styles.grid}>
        {photoRefs.slice(0, tileCount).map((photoRef, index) => (
          <View
            key={photoRef.attachmentIndex}
            style={[
              styles.cell,
              tileCount === 1 && styles.fullCell,
              tileCount === 3 && index === 0 && styles.wideCell,
            ]}
          >
            <PhotoTile
              photoRef={photoRef}
              label={formatPhotoPosition(index, photoRefs.length)}
              onPress={() => navigation.navigate('PhotoViewer', { photoRef })}
            />
            {hiddenCount > 0 && index === tileCount - 1 && (
              <PhotoOverlay text={t('photos.hiddenCount', { hiddenCount })} />
            )}
          </View>
        ))}
      </View>
      <UploadOverlay messageRef={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.photo, overflow: 'hidden' },
  placeholder: { height: 80 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -1 },
  cell: { width: '50%', aspectRatio: 1, padding: 1 },
  fullCell: { width: '100%' },
  wideCell: { width: '100%', aspectRatio: 2 },
});
