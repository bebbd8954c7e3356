import { useState } from 'react';
import { ListingForm } from '../components/communities/ListingForm';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';

export function NewCommunityScreen({
  navigation,
}: MainScreenProps<'NewCommunity'>) {
  const { communities, groups } = useSession();
  const [conversationId] = useState(groups.createGroupId);
  return (
    <ListingForm
      title={t('communities.create')}
      submitLabel={t('communities.form.create')}
      saveListing={listing =>
        communities.createCommunity(conversationId, listing)
      }
      onDidSave={() => {
        navigation.popToTop();
        navigation.navigate('Conversation', { conversationId });
      }}
    />
  );
}
