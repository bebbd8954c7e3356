import { hasErrorCode } from '@wardline/protocol';
import { useAppSelector } from '../../hooks/useAppSelector';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { Button, FormPage, Notice, TextField } from '../../ui';
import { useInviteCodeField } from '../people/useInviteCodeField';
import { RegistrationProgress } from './RegistrationProgress';
import type { CodeVerification } from './useCodeVerification';

interface InviteRequiredPageProps {
  verification: CodeVerification;
  onBack(): void;
}

export function InviteRequiredPage({
  verification,
  onBack,
}: InviteRequiredPageProps) {
  const { error, isPending, submitInviteCode, clearError } = verification;
  const hasGroupLink = useAppSelector(state => !!state.groupLink.pendingUrl);
  const { fieldProps, submitCode } = useInviteCodeField({
    errorText:
      error && !hasErrorCode(error, 'registration_blocked')
        ? getErrorText(error)
        : null,
    isPending,
    onSubmit: submitInviteCode,
    onClearError: clearError,
  });

  return (
    <FormPage
      title={t('codeEntry.inviteTitle')}
      description={t('codeEntry.inviteDescription')}
      aboveTitle={<RegistrationProgress step="code" />}
      onBack={onBack}
      footer={
        <Button
          label={t('common.continue')}
          isLoading={isPending}
          onPress={submitCode}
        />
      }
    >
      <TextField {...fieldProps} />
      {hasGroupLink && <Notice text={t('groupCodes.linkNeedsInvite')} />}
      <Notice text={t('codeEntry.inviteAdvice')} />
    </FormPage>
  );
}
