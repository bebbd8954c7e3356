import { useMutation } from '@tanstack/react-query';
import { ProtocolError } from '@wardline/protocol';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useSession } from '../hooks/useServices';
import { commonText } from '../i18n/common';
import { contactActionText } from '../i18n/contacts';
import { getErrorText } from '../i18n/errors';
import { inviteText } from '../i18n/invites';
import type { MainScreenProps } from '../navigation/types';
import {
  extractInviteCode,
  formatInviteCode,
} from '../services/account/contacts/inviteCode';
import { NetworkError } from '../services/infrastructure/runtime/errors';
import { Button, FormPage, showToast, TextField } from '../ui';

function describeFailure(error: Error): string {
  return error instanceof ProtocolError && error.code === 'invalid_state'
    ? inviteText.ownerBlocked
    : getErrorText(error);
}

export function RedeemInviteScreen({
  navigation,
}: MainScreenProps<'RedeemInvite'>) {
  const { contacts, names } = useSession();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (code: string) => contacts.redeemInvite(code),
    onSuccess({ profile }) {
      // A colleague whose key has changed appears as a request to confirm instead.
      if (contacts.getContact(profile.userId)?.state === 'accepted') {
        showToast({
          tone: 'success',
          text: contactActionText.accept.formatSuccess(
            names.getProfileName(profile),
          ),
        });
      }
      if (navigation.isFocused()) {
        navigation.popTo('Tabs', { screen: 'Contacts' });
      }
    },
  });

  function changeText(newText: string): void {
    const code = extractInviteCode(newText);
    setText(code ? formatInviteCode(code) : newText);
    setIsMalformed(false);
    if (error) {
      reset();
    }
  }

  function submitCode(): void {
    const code = extractInviteCode(text);
    setIsMalformed(!code);
    if (code && !isPending) {
      mutate(code);
    }
  }

  return (
    <FormPage
      title={inviteText.redeem}
      description={inviteText.redeemDescription}
      onBack={navigation.goBack}
      footer={
        <Button
          label={
            error instanceof NetworkError
              ? commonText.retry
              : inviteText.connect
          }
          isLoading={isPending}
          onPress={submitCode}
        />
      }
    >
      <TextField
        label={inviteText.codeLabel}
        placeholder={inviteText.codePlaceholder}
        icon={Ticket}
        value={text}
        error={
          isMalformed
            ? inviteText.malformedCode
            : error && describeFailure(error)
        }
        onChangeText={changeText}
        onSubmitEditing={submitCode}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </FormPage>
  );
}
