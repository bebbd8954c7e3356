import { ScrollView, View } from 'react-native';
import { t } from '../../i18n';
import type { PhotoDraft } from '../../services/features/photos/photoRenderer';
import { createThemedStyles } from '../../theme';
import { PressableScale } from '../../ui';
import { formatPhotoPosition } from './formatPhotoPosition';
import { JpegImage } from './JpegImage';

interface DraftStripProps {
  drafts: readonly PhotoDraft[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function DraftStrip({
  drafts,
  selectedIndex,
  onSelect,
}: DraftStripProps) {
  const styles = useStyles();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      <View
        role="radiogroup"
        aria-label={t('photoReview.selectedPhotos')}
        style={styles.strip}
      >
        {drafts.map((draft, index) => (
          <PressableScale
            key={index}
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={formatPhotoPosition(index, drafts.length)}
            onPress={() => onSelect(index)}
            style={[styles.frame, index === selectedIndex && styles.selected]}
          >
            <JpegImage jpeg={draft.thumbnail} />
          </PressableScale>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  strip: { flexDirection: 'row', gap: 6 },
  frame: {
    width: 52,
    height: 52,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radii.replyBar,
    borderColor: colors.controlFill,
  },
  selected: { borderWidth: 3, borderColor: colors.accent },
}));
