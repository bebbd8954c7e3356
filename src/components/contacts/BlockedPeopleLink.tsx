import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Card, Row } from '../../ui';

export function BlockedPeopleLink() {
  const navigation = useMainNavigation();
  const blockedCount = useLiveQuery(
    ({ contacts }) => contacts.searchContacts(['blocked']).length,
    [],
  );
  if (blockedCount === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Row
        title={t('contacts.blockedPeople')}
        value={String(blockedCount)}
        icon={Ban}
        onPress={() => navigation.navigate('BlockedPeople')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.lg } });
