import UsersRound from 'lucide-react-native/icons/users-round';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { EmptyState } from '../../ui';

export function NobodyToAdd() {
  const navigation = useMainNavigation();
  return (
    <EmptyState
      icon={UsersRound}
      title={t('members.nobodyToAddTitle')}
      body={t('members.nobodyToAddBody')}
      action={{
        label: t('contacts.openContacts'),
        variant: 'secondary',
        onPress: () => navigation.popTo('Tabs', { screen: 'Contacts' }),
      }}
    />
  );
}
