import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import { t } from '../../i18n';
import type { AttachmentTile } from '../../ui';
import type { PhotoSource } from './usePhotoFlow';

const SOURCE_TILES = [
  { source: 'camera', icon: Camera, color: 'blue' },
  { source: 'vault', icon: Images, color: 'green' },
  { source: 'gallery', icon: Image, color: 'violet' },
] as const;

export function createPhotoSourceTiles(
  openSource: (source: PhotoSource) => void,
): AttachmentTile[] {
  return SOURCE_TILES.map(({ source, ...tile }) => ({
    ...tile,
    label: t(`attachments.sources.${source}`),
    onPress: () => openSource(source),
  }));
}
