import { useEffect } from 'react';
import { ProfileFields } from '../components/onboarding/ProfileFields';
import { ProfileFormFooter } from '../components/onboarding/ProfileFormFooter';
import { useProfileForm } from '../components/onboarding/useProfileForm';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { closeSavedScreen } from '../navigation/routes/closeSavedScreen';
import type { MainScreenProps } from '../navigation/routes/types';
import { FormPage, Notice } from '../ui';

export function EditProfileScreen({
  navigation,
}: MainScreenProps<'EditProfile'>) {
  const session = useSession();
  const account = useLiveQuery(({ profiles }) => profiles.getAccount(), []);
  const form = useProfileForm(account, session.profiles.updateProfile);
  const isSaved = form.mutation.isSuccess;

  useDiscardGuard(
    form.isDirty && !isSaved,
    t('profileForm.editing.discardConfirmation', { returnObjects: true }),
  );

  // An effect, so that removal is no longer prevented when the screen closes.
  useEffect(() => {
    if (isSaved) {
      closeSavedScreen(navigation, t('profileForm.editing.saved'));
    }
  }, [isSaved, navigation]);

  return (
    <FormPage
      headerTitle={t('settings.editProfile')}
      onBack={navigation.goBack}
      footer={<ProfileFormFooter form={form} submitLabel={t('common.save')} />}
    >
      {account?.profile?.isVerified && (
        <Notice text={t('profileForm.editing.verificationWarning')} />
      )}
      <ProfileFields form={form} />
    </FormPage>
  );
}
