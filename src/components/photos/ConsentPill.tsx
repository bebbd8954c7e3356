import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { StatusPill } from '../../ui';

export function ConsentPill() {
  return (
    <StatusPill
      tone="success"
      icon={CircleCheck}
      label={t('photoViewer.consent')}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    marginHorizontal: spacing.listMargin,
    marginBottom: spacing.sm,
  },
});
