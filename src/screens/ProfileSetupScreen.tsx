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
  const form = useProfileForm(null, registration.submitProfile);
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
