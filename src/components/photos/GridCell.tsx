import { StyleSheet, View } from 'react-native';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { usePhotoDetails } from '../../hooks/usePhotoDetails';
import { photoText } from '../../i18n/photos';
import type { PhotoRef } from '../../services/media/photoRef';
import { PhotoTile } from './PhotoTile';

export const GRID_COLUMN_COUNT = 3;

export interface PhotoSelection {
  isSelected(photoRef: PhotoRef): boolean;
  togglePhoto(photoRef: PhotoRef): void;
}

interface GridCellProps {
  photoRef: PhotoRef;
  /** Without it, a press opens the viewer. */
  selection?: PhotoSelection;
}

export function GridCell({ photoRef, selection }: GridCellProps) {
  const navigation = useMainNavigation();
  const details = usePhotoDetails(photoRef);
  return (
    <View style={styles.cell}>
      <PhotoTile
        photoRef={photoRef}
        label={details?.label ?? photoText.photo}
        isSelected={selection?.isSelected(photoRef)}
        onPress={() =>
          selection
            ? selection.togglePhoto(photoRef)
            : navigation.navigate('PhotoViewer', {
                photoRef,
                isNewestFirst: true,
              })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '100%', aspectRatio: 1, padding: 1 },
});
