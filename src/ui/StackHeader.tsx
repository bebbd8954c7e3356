import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../i18n/common';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

export interface StackHeaderProps {
  title?: string;
  onBack?: () => void;
  /** A text button at the trailing edge. */
  action?: ButtonProps;
  /** IconButtons at the trailing edge. */
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  onBack,
  action,
  trailing,
}: StackHeaderProps) {
  const [trailingWidth, setTrailingWidth] = useState(0);
  return (
    <View style={styles.header}>
      {/* Matching the trailing width centres the title. */}
      <View style={[styles.side, { width: trailingWidth }]}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            iconSize={26}
            label={commonText.back}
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
      <View
        style={styles.side}
        onLayout={event => setTrailingWidth(event.nativeEvent.layout.width)}
      >
        {trailing}
        {action && <Button variant="text" {...action} />}
      </View>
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
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
});
