import { View } from 'react-native';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles } from '../../theme';
import { AppText } from '../../ui';
import { formatShortCaseLabel } from '../caseLabels/caseLabel';
import { PhotoTile } from './PhotoTile';
import { usePhotoDetails } from './usePhotoDetails';

export const GRID_COLUMN_COUNT = 3;

export interface PhotoSelection {
  isSelected(photoRef: AttachmentRef): boolean;
  togglePhoto(photoRef: AttachmentRef): void;
}

interface GridCellProps {
  photoRef: AttachmentRef;
  /** Without it, a press opens the viewer. */
  selection?: PhotoSelection;
  /** The viewer then pages within the photo's case, and not through the whole conversation. */
  isFiltered?: boolean;
}

export function GridCell({ photoRef, selection, isFiltered }: GridCellProps) {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const details = usePhotoDetails(photoRef);
  return (
    <View style={styles.cell}>
      <PhotoTile
        photoRef={photoRef}
        label={details?.label ?? t('photos.photo')}
        isSelected={selection?.isSelected(photoRef)}
        onPress={() =>
          selection
            ? selection.togglePhoto(photoRef)
            : navigation.navigate('PhotoViewer', {
                photoRef,
                isFromGrid: !isFiltered,
              })
        }
      />
      {details?.caseName && (
        <View aria-hidden style={styles.caseLabel}>
          <AppText
            variant="badge"
            tone="onAccent"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatShortCaseLabel(details.caseName)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  cell: { width: '100%', aspectRatio: 1, padding: 1 },
  caseLabel: {
    position: 'absolute',
    start: 1,
    end: 1,
    bottom: 1,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    backgroundColor: colors.photoLabelBackground,
    pointerEvents: 'none',
  },
}));
