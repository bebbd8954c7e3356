import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';
import { CompactTextScope } from './CompactTextScope';

/** The buttons that stay below a screen's scrolling content. */
export function ScreenFooter({ style, children, ...viewProps }: ViewProps) {
  return (
    <View {...viewProps} style={[styles.footer, style]}>
      <CompactTextScope>{children}</CompactTextScope>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 10,
    paddingHorizontal: spacing.formMargin,
    paddingVertical: spacing.md,
  },
});
