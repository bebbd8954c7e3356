import { useMutation } from '@tanstack/react-query';
import { ProtocolError } from '@wardline/protocol';
import { useInviteCodeField } from '../components/people/useInviteCodeField';
import { useOwnSafetyCode } from '../components/people/useOwnSafetyCode';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import { NetworkError } from '../services/infrastructure/runtime/errors';
import { Button, FormPage, showToast, TextField } from '../ui';

function describeFailure(error: Error): string {
  return error instanceof ProtocolError && error.code === 'invalid_state'
    ? t('invites.ownerBlocked')
    : getErrorText(error);
}

export function RedeemInviteScreen({
  navigation,
}: MainScreenProps<'RedeemInvite'>) {
  const { contacts, directConversations, names } = useSession();
  const showOwnSafetyCode = useOwnSafetyCode();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (code: string) => contacts.redeemInvite(code),
    async onSuccess({ profile }) {
      const needsConfirmation = await directConversations.needsPeerConfirmation(
        profile.userId,
      );
      // A colleague whose key has changed appears as a request to confirm instead.
      if (
        !needsConfirmation &&
        contacts.getContact(profile.userId)?.state === 'accepted'
      ) {
        showToast({
          tone: 'success',
          text: t('contacts.actions.accept.success', {
            name: names.getProfileName(profile),
          }),
        });
      }
      if (navigation.isFocused()) {
        navigation.popTo('Tabs', { screen: 'Contacts' });
        if (needsConfirmation) {
          showOwnSafetyCode(profile.userId);
        }
      }
    },
  });

  const { fieldProps, submitCode } = useInviteCodeField({
    errorText: error && describeFailure(error),
    isPending,
    onSubmit: mutate,
    onClearError: reset,
    onGroupCode: codeText => navigation.replace('JoinGroup', { codeText }),
  });

  return (
    <FormPage
      title={t('invites.redeem')}
      description={t('invites.redeemDescription')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={
            error instanceof NetworkError
              ? t('common.retry')
              : t('invites.connect')
          }
          isLoading={isPending}
          onPress={submitCode}
        />
      }
    >
      <TextField {...fieldProps} />
      <Button
        label={t('groupCodes.switchToGroupCode')}
        variant="text"
        size="medium"
        onPress={() => navigation.replace('JoinGroup')}
      />
    </FormPage>
  );
}
