import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import { createThemedStyles, pressScales } from '../../theme';
import { PressableScale, SelectionMark } from '../../ui';
import { JpegImage } from './JpegImage';
import { PhotoOverlay } from './PhotoOverlay';
import { ProgressOverlay } from './ProgressOverlay';
import { usePhotoJpeg } from './usePhotoJpeg';

interface PhotoTileProps {
  photoRef: AttachmentRef;
  label: string;
  /** When defined, the tile is a checkbox, which only a stored photo can check. */
  isSelected?: boolean;
  onPress: () => void;
}

/** A thumbnail that fills its parent. After a failed download, a press retries instead of calling `onPress`. */
export function PhotoTile({
  photoRef,
  label,
  isSelected,
  onPress,
}: PhotoTileProps) {
  const styles = useStyles();
  const { attachments } = useSession();
  const { jpeg, status, downloadProgress } = usePhotoJpeg(
    photoRef,
    'thumbnail',
  );
  const hasFailed = status === 'failed';
  const errorText =
    (hasFailed || status === 'unavailable') &&
    t(`photos.downloadErrors.${status}`);
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={errorText ? `${label}. ${errorText}` : label}
      aria-busy={status === 'pending'}
      disabled={isSelected === false && status !== 'stored' && !hasFailed}
      pressedScale={pressScales.card}
      onPress={() =>
        hasFailed ? attachments.retryDownload(photoRef) : onPress()
      }
      style={styles.tile}
    >
      <JpegImage jpeg={errorText ? null : jpeg} />
      {status === 'pending' && (
        <ProgressOverlay
          label={t('photos.downloading')}
          progress={downloadProgress}
        />
      )}
      {errorText && (
        <PhotoOverlay
          isFailure={hasFailed}
          icon={hasFailed ? RotateCw : ImageOff}
          text={errorText}
        />
      )}
      {isSelected !== undefined && (
        <View style={styles.selectionMark}>
          <SelectionMark isChecked={isSelected} />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  tile: { flex: 1, overflow: 'hidden', backgroundColor: colors.controlFill },
  selectionMark: {
    position: 'absolute',
    top: 6,
    end: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.photoLabelBackground,
  },
}));
