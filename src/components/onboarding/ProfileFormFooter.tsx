import type { ProfileForm } from '../../hooks/useProfileForm';
import { commonText } from '../../i18n/common';
import { getErrorText } from '../../i18n/errors';
import { profileFormText } from '../../i18n/onboarding';
import { Button, InlineError } from '../../ui';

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
            ? profileFormText.checkFields
            : error && getErrorText(error)
        }
      />
      <Button
        label={error ? commonText.retry : submitLabel}
        isLoading={isPending}
        onPress={form.submitForm}
      />
    </>
  );
}
