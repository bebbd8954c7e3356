import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { Button, InlineError } from '../../ui';
import type { ProfileForm } from './useProfileForm';

interface ProfileFormFooterProps {
  form: ProfileForm;
  submitLabel: string;
}

/** Mentions field errors too, because the fields may be scrolled out of view. */
export function ProfileFormFooter({
  form,
  submitLabel,
}: ProfileFormFooterProps) {
  const { error, isPending } = form.mutation;
  return (
    <>
      <InlineError
        text={
          form.hasErrors
            ? t('profileForm.checkFields')
            : error && getErrorText(error)
        }
      />
      <Button
        label={error ? t('common.retry') : submitLabel}
        isLoading={isPending}
        onPress={form.submitForm}
      />
    </>
  );
}
