import Compass from 'lucide-react-native/icons/compass';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { Row } from '../../ui';

export function DiscoverRow() {
  const navigation = useMainNavigation();
  return (
    <Row
      title={t('communities.discoverRow')}
      icon={Compass}
      iconColor="green"
      onPress={() => navigation.navigate('Discover')}
    />
  );
}
