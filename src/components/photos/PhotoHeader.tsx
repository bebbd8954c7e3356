import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText, IconButton, useAndroidBack } from '../../ui';

interface PhotoHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows Back instead of Close. */
  isNested?: boolean;
  /** Also called for Android's Back. */
  onClose: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function PhotoHeader({
  title,
  subtitle,
  isNested = false,
  onClose,
  children,
}: PhotoHeaderProps) {
  useAndroidBack(useIsFocused(), onClose);
  return (
    <View style={styles.header}>
      <IconButton
        icon={isNested ? ChevronLeft : X}
        variant="viewer"
        label={isNested ? t('common.back') : t('common.close')}
        onPress={onClose}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="button"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, alignItems: 'flex-start', paddingEnd: spacing.xs },
});
