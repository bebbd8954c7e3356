import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { t } from '../../i18n';
import {
  extractInviteCode,
  formatInviteCode,
} from '../../services/account/contacts/inviteCode';

interface InviteCodeFieldOptions {
  errorText: string | null;
  isPending: boolean;
  onSubmit(code: string): void;
  onClearError(): void;
}

/** `fieldProps` is for a `TextField` that takes a code or a whole pasted invitation. */
export function useInviteCodeField({
  errorText,
  isPending,
  onSubmit,
  onClearError,
}: InviteCodeFieldOptions) {
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  function changeText(newText: string): void {
    const code = extractInviteCode(newText);
    setText(code ? formatInviteCode(code) : newText);
    setIsMalformed(false);
    if (errorText) {
      onClearError();
    }
  }

  function submitCode(): void {
    const code = extractInviteCode(text);
    setIsMalformed(!code);
    if (code && !isPending) {
      onSubmit(code);
    }
  }

  return {
    submitCode,
    fieldProps: {
      label: t('invites.codeLabel'),
      placeholder: t('invites.codePlaceholder'),
      icon: Ticket,
      value: text,
      error: isMalformed ? t('invites.malformedCode') : errorText,
      onChangeText: changeText,
      onSubmitEditing: submitCode,
      autoFocus: true,
      autoCapitalize: 'characters',
      autoComplete: 'off',
      autoCorrect: false,
      enterKeyHint: 'go',
    } as const,
  };
}
