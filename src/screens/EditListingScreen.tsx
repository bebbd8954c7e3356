import { ListingForm } from '../components/communities/ListingForm';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';

export function EditListingScreen({
  navigation,
  route,
}: MainScreenProps<'EditListing'>) {
  const { conversationId, listing } = route.params;
  const { communities } = useSession();
  return (
    <ListingForm
      title={t('communities.editListing')}
      submitLabel={t('common.save')}
      initialValues={listing ?? undefined}
      saveListing={values => communities.saveListing(conversationId, values)}
      onDidSave={navigation.goBack}
    />
  );
}
