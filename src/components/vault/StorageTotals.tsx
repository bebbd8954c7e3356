import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatFileSize';
import {
  STORAGE_KINDS,
  type StorageKind,
  type StorageUsage,
} from '../../services/features/vault/storageUsage';
import { spacing } from '../../theme';
import { AppText, Card, Row, SectionLabel } from '../../ui';

const ICON_PROPS = {
  photo: { icon: Images, iconColor: 'green' },
  document: { icon: FileText, iconColor: 'indigo' },
  voice: { icon: Mic, iconColor: 'amber' },
} as const;

export function StorageTotals({ usages }: { usages: readonly StorageUsage[] }) {
  const formatTotal = (kind: StorageKind | 'total') =>
    formatFileSize(
      usages.reduce((sum, usage) => sum + usage.byteCounts[kind], 0),
    );
  return (
    <>
      <View accessible style={styles.total} testID="storage-total">
        <AppText variant="tabTitle" align="center">
          {formatTotal('total')}
        </AppText>
        <AppText variant="subtitle" tone="secondary" align="center">
          {t('storage.totalLabel')}
        </AppText>
      </View>
      <Card>
        {STORAGE_KINDS.map(kind => (
          <Row
            key={kind}
            {...ICON_PROPS[kind]}
            title={t(`storage.kinds.${kind}`)}
            value={formatTotal(kind)}
          />
        ))}
      </Card>
      <AppText variant="subtitle" tone="secondary" style={styles.footnote}>
        {t('storage.footnote')}
      </AppText>
      {usages.length > 0 && (
        <SectionLabel inset="list">{t('storage.byChat')}</SectionLabel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: { gap: 2, padding: spacing.lg },
  footnote: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sectionLabelMargin,
  },
});
