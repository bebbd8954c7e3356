import BookUser from 'lucide-react-native/icons/book-user';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet } from 'react-native';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Card, Row } from '../../ui';
import { DiscoverRow } from './DiscoverRow';

interface ContactShortcutsProps {
  onInvite: () => void;
  onBrowseDirectory: () => void;
}

export function ContactShortcuts({
  onInvite,
  onBrowseDirectory,
}: ContactShortcutsProps) {
  const navigation = useMainNavigation();
  return (
    <Card style={styles.card}>
      <Row
        title={t('invites.invite')}
        icon={UserRoundPlus}
        iconColor="violet"
        onPress={onInvite}
      />
      <Row
        title={t('invites.redeem')}
        icon={Ticket}
        iconColor="teal"
        onPress={() => navigation.navigate('RedeemInvite')}
      />
      <Row
        title={t('groupCodes.join')}
        icon={UsersRound}
        iconColor="green"
        onPress={() => navigation.navigate('JoinGroup')}
      />
      <Row
        title={t('directory.browse')}
        icon={BookUser}
        iconColor="blue"
        onPress={onBrowseDirectory}
      />
      <DiscoverRow />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.xs } });
