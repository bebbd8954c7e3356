import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconCircle } from './IconCircle';
import type { IconComponent } from './iconComponent';
import { useControlColor } from './surface';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  body?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  body,
  action,
  secondaryAction,
  style,
  testID,
}: EmptyStateProps) {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  return (
    <View style={[styles.container, style]} testID={testID}>
      <IconCircle
        icon={icon}
        size={88}
        iconSize={32}
        color={colors.textSecondary}
        backgroundColor={controlColor}
      />
      <View style={styles.block}>
        <AppText
          role="heading"
          aria-level={2}
          variant="headline"
          align="center"
        >
          {title}
        </AppText>
        {body ? (
          <AppText variant="secondary" tone="secondary" align="center">
            {body}
          </AppText>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.block}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: 48,
    paddingHorizontal: 32,
  },
  block: { width: '100%', maxWidth: 340, gap: 6 },
});
