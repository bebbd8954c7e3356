import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { COMPACT_MAX_FONT_SCALE, spacing, type TileColor } from '../theme';
import { AppText } from './AppText';
import type { IconComponent } from './iconComponent';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { ScaleInView } from './ScaleInView';
import { Sheet } from './Sheet';

export interface AttachmentTile {
  readonly label: string;
  readonly icon: IconComponent;
  readonly color: TileColor;
  readonly onPress: () => void;
}

interface AttachmentSheetProps {
  isOpen: boolean;
  tiles: readonly AttachmentTile[];
  /** Also called before a tile's `onPress`. */
  onClose: () => void;
}

export function AttachmentSheet({
  isOpen,
  tiles,
  onClose,
}: AttachmentSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('attachments.attach')}>
      <View style={styles.grid}>
        {tiles.map(({ label, icon, color, onPress }) => (
          <ScaleInView key={label} initialScale={0.6} style={styles.column}>
            <PressableScale
              onPress={() => {
                onClose();
                onPress();
              }}
              style={styles.tile}
            >
              <IconTile icon={icon} color={color} size={58} />
              <AppText
                variant="caption"
                weight="500"
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {label}
              </AppText>
            </PressableScale>
          </ScaleInView>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    padding: spacing.md,
  },
  column: { width: '25%' },
  tile: { alignItems: 'center', gap: 6 },
});
