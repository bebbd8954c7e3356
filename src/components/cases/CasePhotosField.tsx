import { MAX_PHOTO_COUNT } from '@wardline/protocol';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import type { PhotoDraft } from '../../services/features/photos/photoRenderer';
import { createThemedStyles } from '../../theme';
import { AttachmentSheet, Button, IconButton, PressableScale } from '../../ui';
import { JpegImage } from '../photos/JpegImage';
import { createPhotoSourceTiles } from '../photos/photoSourceTiles';
import { type PhotoFlowRequest, usePhotoFlow } from '../photos/usePhotoFlow';

interface CasePhotosFieldProps {
  drafts: readonly PhotoDraft[];
  /** When this rejects, the photo review stays open and shows the error. */
  onChange: (drafts: readonly PhotoDraft[]) => unknown;
}

export function CasePhotosField({ drafts, onChange }: CasePhotosFieldProps) {
  const styles = useStyles();
  const openPhotoFlow = usePhotoFlow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - drafts.length;

  /** The flow's photos replace the draft at `index`, or follow the last one. */
  function reviewPhotos(
    input: PhotoFlowRequest['input'],
    index = drafts.length,
  ): void {
    openPhotoFlow({
      input,
      title: t('caseForm.photoFlowTitle'),
      submitLabel: t('caseForm.keepPhotos'),
      maxCount: remainingCount + Number(index < drafts.length),
      onSubmit: reviewed =>
        onChange([
          ...drafts.slice(0, index),
          ...reviewed,
          ...drafts.slice(index + 1),
        ]),
    });
  }

  return (
    <>
      {drafts.length > 0 && (
        <View
          role="group"
          aria-label={t('caseForm.photos')}
          style={styles.grid}
        >
          {drafts.map((draft, index) => (
            <View key={index}>
              <PressableScale
                aria-label={t('caseForm.editPhoto', { position: index + 1 })}
                onPress={() => reviewPhotos({ drafts: [draft] }, index)}
                style={styles.photo}
              >
                <JpegImage jpeg={draft.thumbnail} resizeMode="contain" />
              </PressableScale>
              <IconButton
                icon={X}
                variant="viewer"
                size={28}
                iconSize={16}
                label={t('caseForm.removePhoto', { position: index + 1 })}
                onPress={() =>
                  onChange(drafts.filter(other => other !== draft))
                }
                style={styles.removeButton}
              />
            </View>
          ))}
        </View>
      )}
      <Button
        variant="secondary"
        size="medium"
        icon={ImagePlus}
        label={t('caseForm.addPhotos')}
        isDisabled={remainingCount <= 0}
        onPress={() => setIsSheetOpen(true)}
      />
      <AttachmentSheet
        isOpen={isSheetOpen}
        tiles={createPhotoSourceTiles(source => reviewPhotos({ source }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: {
    width: 132,
    height: 132,
    borderRadius: radii.photo,
    overflow: 'hidden',
    backgroundColor: colors.controlFill,
  },
  removeButton: { position: 'absolute', top: 0, end: 0 },
}));
