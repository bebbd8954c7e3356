import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../theme';
import { AppText } from './AppText';
import { CompactTextScope } from './CompactTextScope';

interface TabHeaderProps {
  title: string;
  /** IconButtons. */
  actions?: ReactNode;
  /** Shown under the title within the list margins, such as a SearchField. */
  children?: ReactNode;
}

export function TabHeader({ title, actions, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <AppText
          role="heading"
          variant="tabTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <CompactTextScope>{actions}</CompactTextScope>
      </View>
      {children ? <View style={styles.accessory}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingTop: 6, paddingBottom: spacing.xs },
  titleLine: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.titleMargin,
    paddingEnd: spacing.md,
  },
  title: { flex: 1 },
  accessory: { paddingHorizontal: spacing.listMargin },
});
