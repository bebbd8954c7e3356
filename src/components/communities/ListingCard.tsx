import Globe from 'lucide-react-native/icons/globe';
import { useIsCommunity } from '../../hooks/useIsCommunity';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { Card, Row } from '../../ui';

/** Links a community's Chat info to its listing. */
export function ListingCard({ conversationId }: { conversationId: string }) {
  const navigation = useMainNavigation();
  return (
    useIsCommunity(conversationId) && (
      <Card>
        <Row
          icon={Globe}
          iconColor="green"
          title={t('communities.listingRow')}
          subtitle={t('communities.listingSubtitle')}
          onPress={() => navigation.navigate('Community', { conversationId })}
        />
      </Card>
    )
  );
}
