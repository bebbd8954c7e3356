import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface StackHeaderProps {
  title?: string;
  onBack?: () => void;
}

export function StackHeader({ title, onBack }: StackHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            iconSize={26}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            variant="headline"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {/* A spacer as wide as the Back button centres the title. */}
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: {
    width: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
});
