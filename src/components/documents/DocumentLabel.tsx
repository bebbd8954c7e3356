import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText, type IconComponent, IconTile } from '../../ui';

interface DocumentLabelProps {
  fileName: string;
  statusText: string;
  icon?: IconComponent;
  isOnAccent?: boolean;
}

/** Shows the whole name, because two patients' reports can differ only at its end. */
export function DocumentLabel({
  fileName,
  statusText,
  icon = FileText,
  isOnAccent,
}: DocumentLabelProps) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} color="indigo" size={44} />
      <View style={styles.texts}>
        <AppText
          variant="secondary"
          weight="700"
          tone={isOnAccent ? 'onAccent' : 'primary'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {fileName}
        </AppText>
        <AppText
          variant="caption"
          tone={isOnAccent ? 'onAccent' : 'secondary'}
          hasTabularNumerals
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {statusText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
