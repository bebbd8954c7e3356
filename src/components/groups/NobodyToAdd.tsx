import UsersRound from 'lucide-react-native/icons/users-round';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { contactsText } from '../../i18n/contacts';
import { memberText } from '../../i18n/groups';
import { EmptyState } from '../../ui';

export function NobodyToAdd() {
  const navigation = useMainNavigation();
  return (
    <EmptyState
      icon={UsersRound}
      title={memberText.nobodyToAddTitle}
      body={memberText.nobodyToAddBody}
      action={{
        label: contactsText.openContacts,
        variant: 'secondary',
        onPress: () => navigation.popTo('Tabs', { screen: 'Contacts' }),
      }}
    />
  );
}
