import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

const SIDE_MARGINS = {
  card: spacing.sectionLabelMargin,
  list: spacing.listMargin,
  none: 0,
};

interface SectionLabelProps {
  children: string;
  /** Aligns the label with a Card's content or with full-width rows. */
  inset?: keyof typeof SIDE_MARGINS;
}

export function SectionLabel({ children, inset = 'card' }: SectionLabelProps) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="sectionLabel"
      tone="secondary"
      align="left"
      style={[styles.label, { paddingHorizontal: SIDE_MARGINS[inset] }]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 18, paddingBottom: 6 },
});
