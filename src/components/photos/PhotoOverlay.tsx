import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText, type IconComponent } from '../../ui';

interface PhotoOverlayProps {
  isFailure?: boolean;
  icon?: IconComponent;
  text?: string;
  children?: ReactNode;
}

/** Dims a photo and shows its state. Touches pass through. */
export function PhotoOverlay({
  isFailure = false,
  icon: Icon,
  text,
  children,
}: PhotoOverlayProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.overlay,
        text !== undefined && styles.labelled,
        isFailure && styles.failure,
      ]}
    >
      {Icon && <Icon size={22} color={colors.viewerText} />}
      {children}
      {text ? (
        <AppText
          variant={Icon ? 'badge' : 'title'}
          tone="onAccent"
          align="center"
          numberOfLines={3}
          adjustsFontSizeToFit
        >
          {text}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: colors.photoUploadOverlay,
    pointerEvents: 'none',
  },
  labelled: { backgroundColor: colors.photoLabelBackground },
  failure: { backgroundColor: colors.photoFailureOverlay },
}));
