import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { AppText } from './AppText';

export interface SheetContentProps {
  isOpen: boolean;
  /** A centred heading above the children. */
  title?: string;
  /** Adds the form margins and a gap between the children. Leave unset for Cards and rows. */
  isPadded?: boolean;
  children: ReactNode;
}

/** Keeps its last open props during the exit animation, so callers can clear their state on close. */
export const SheetContent = memo(
  function SheetContent({
    title,
    isPadded = false,
    children,
  }: SheetContentProps) {
    const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
    return (
      <View style={{ paddingBottom }}>
        {title ? (
          <AppText
            role="heading"
            variant="headline"
            align="center"
            style={styles.title}
          >
            {title}
          </AppText>
        ) : null}
        <View style={isPadded && styles.padded}>{children}</View>
      </View>
    );
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.formMargin, paddingBottom: 14 },
  padded: { gap: spacing.md, paddingHorizontal: spacing.formMargin },
});
