import { useQuery } from '@tanstack/react-query';
import { ProfileFields } from '../components/onboarding/ProfileFields';
import { ProfileFormFooter } from '../components/onboarding/ProfileFormFooter';
import { RegistrationProgress } from '../components/onboarding/RegistrationProgress';
import { useCancelRegistration } from '../components/onboarding/useCancelRegistration';
import { useProfileForm } from '../components/onboarding/useProfileForm';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { FormPage } from '../ui';

export function ProfileSetupScreen() {
  const { registration } = useServices();
  // Without a response the form is only empty. Nothing is cached, because the next registration may have another number.
  const { data: account = null } = useQuery({
    queryKey: ['registeringAccount'],
    queryFn: registration.getAccount,
    gcTime: 0,
  });
  const form = useProfileForm(account, registration.submitProfile);
  const cancelRegistration = useCancelRegistration();

  return (
    <FormPage
      title={t('profileForm.title')}
      description={t('profileForm.description')}
      aboveTitle={<RegistrationProgress step="profile" />}
      onBack={cancelRegistration}
      footer={
        <ProfileFormFooter form={form} submitLabel={t('common.continue')} />
      }
    >
      <ProfileFields form={form} />
    </FormPage>
  );
}
