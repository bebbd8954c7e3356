import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, Card, IconTile } from '../../ui';

interface NewPhoneCardProps {
  name: string;
  advice: string;
  claimedFullName: string | null;
  /** The buttons that confirm and reject. */
  children: ReactNode;
}

export function NewPhoneCard({
  name,
  advice,
  claimedFullName,
  children,
}: NewPhoneCardProps) {
  const title = t('reregistration.title', { name });
  return (
    <Card isPadded role="group" aria-label={title} style={styles.card}>
      <View style={styles.titleLine}>
        <IconTile icon={ShieldAlert} color="amber" />
        <AppText
          variant="rowTitle"
          weight="700"
          align="left"
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <AppText variant="secondary">{advice}</AppText>
      {claimedFullName !== null && (
        <View>
          <AppText variant="subtitle" tone="secondary">
            {t('reregistration.claimedName')}
          </AppText>
          <AppText variant="listTitle" align="left">
            {claimedFullName}
          </AppText>
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginVertical: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
